// Steps inside one form. Each does nothing when its value is absent.
import { usFormatter } from '../../support/summaryFixtures';

export const formatDay = (date) =>
  usFormatter.formatDate(date, { withWeekday: true, withYear: true });

export const fillPresentFields = (app, textsByLabel) =>
  app.fillFields(Object.fromEntries(Object.entries(textsByLabel).filter(([, text]) => text)));

/** Pages the open calendar to date's month and presses the day. */
export const pressDay = async (app, date) => {
  const monthTitle = app.getText(/^\w+ \d{4}$/);
  while ((await monthTitle.textContent()) !== usFormatter.formatMonth(date)) {
    const isLater = Date.parse(date) > Date.parse(`1 ${await monthTitle.textContent()} UTC`);
    await app.pressButton(isLater ? 'Next month' : 'Previous month');
  }
  await app.pressCheckbox(formatDay(date));
};

export const pickDate = async (app, label, date) => {
  if (date) {
    await app.pressPicker(label);
    await pressDay(app, date);
    await app.getControl('dialog', label).waitFor({ state: 'detached' });
  }
};

export const pickTime = async (app, label, time) => {
  if (time) {
    await app.pressPicker(label);
    await app.pickTime(time);
  }
};

export const pickTimes = async (app, times) => {
  for (const time of times) {
    await app.pressButton('Add time');
    await app.pickTime(time);
  }
};

export const enterRecurrence = async (app, recurrence) => {
  switch (recurrence?.type) {
    case 'weekly':
      await app.pressRadio('Certain days');
      for (const weekday of recurrence.weekdays) {
        await app.pressCheckbox(usFormatter.formatWeekday(weekday, 'long'));
      }
      break;
    case 'interval':
      await app.pressRadio('Every few days');
      await app.fillFields({ 'Every how many days': String(recurrence.intervalDays) });
      await pickDate(app, 'Counting from', recurrence.firstDueDate);
      break;
    case 'once':
      await app.pressRadio('Once');
      await pickDate(app, 'Date', recurrence.dueDate);
      break;
    case 'asNeeded':
      await app.pressRadio('As needed');
      break;
  }
};
