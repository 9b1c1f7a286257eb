export const payroll = {
  title: 'Payroll file',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  contents:
    "One CSV file with each person's approved leave in the month above, by type, in working days and calendar days. Leave that crosses the end of a month is split, and corrections are applied.",
  pending:
    "Leave that still waits for approval is left out of the days. The file's last column counts those requests: have them decided before you close the month.",
  seePending: 'See pending leave',
  download: 'Download the file',
  share: 'Share the file',
  fileName: 'leave-{{month}}.csv',
};
