export const payroll = {
  title: 'Payroll file',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  contents:
    "One CSV file with each person's approved leave in this month, by type, in working days and calendar days. Leave that crosses the end of a month is split, and corrections are applied.",
  pending:
    "Pending requests are not in the days. The file's last column counts them, so check it before closing the month.",
  seePending: 'See pending leave',
  download: 'Download the file',
  share: 'Share the file',
  fileName: 'leave-{{month}}.csv',
};
