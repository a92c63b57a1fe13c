// Dates in the phone's time zone.
import dayjs from 'dayjs';

export const dateAndTime = (ms) => dayjs(ms).format('D MMM YYYY, HH:mm');

export const dateForFile = (ms) => dayjs(ms).format('YYYY-MM-DD-HHmm');
