export const calendar = {
  earlierYear: 'Previous year',
  laterYear: 'Next year',
  holidays: {
    empty: 'No holidays in {{year}}',
    emptyHint: 'Those that you add here are not counted as leave.',
    add: 'Add a holiday',
    edit: 'Edit the holiday',
    addTurkey: "Add Turkey's public holidays",
    addedTurkey_one: '{{count}} holiday added',
    addedTurkey_other: '{{count}} holidays added',
    name: 'Name',
    nameMissing: 'Enter a name.',
    date: 'Date',
    dateMissing: 'Choose a date.',
    taken: 'This holiday is already on that date.',
    halfDayHint: 'Counts as half a day of leave, as on the eve of a feast',
    effect: 'Pending leave on this date is recounted. Approved leave is listed on Admin home for correction.',
    remove: 'Delete the holiday',
    confirmRemove: 'Delete {{name}}?',
    removed: 'Holiday deleted',
  },
  settings: {
    week: 'Days that count as leave',
    weekHint: 'Many workplaces in Turkey count Saturday too.',
    weekEmpty: 'Choose at least one day.',
    weekEffect:
      'Saving recounts pending leave. Approved leave whose count changes is listed on Admin home for correction.',
    reminders: 'Reminders',
    reminderDays: 'Working days before a reminder',
    reminderHint:
      'After this long, a step is overdue and its approvers are reminded. Applies to steps that start from now on.',
    reminderRange: 'Enter a whole number from {{min}} to {{max}}.',
    conflict:
      'Another administrator has just saved these settings: {{week}}; reminders after {{days}}. Save again to replace them with yours.',
  },
};
