import type { notificationsStrings as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notificationsStrings: Translation<typeof english> = {
  notifications: {
    channelName: '换胎与复查提醒',
    tireAlert: '{{nickname}}：{{tires}}',
    reminderTitle: '该复查“{{nickname}}”了',
    reminders: {
      routine: { engine: '该检测发动机了。', paint: '该检测车漆了。', tire: '该检测轮胎了。' },
      defect: {
        engine: '上次发动机有异响，看看有没有变化。',
        paint: '车漆有损伤，看看有没有变化。',
        tire: '有轮胎需要留意，看看有没有变化。',
      },
    },
  },
};
