import dayjs from 'dayjs';

type Time = string | number;

export function formatDate(time: Time): string {
  return dayjs(time).format('D MMM YYYY');
}

export function formatDateTime(time: Time): string {
  return dayjs(time).format('ddd D MMM YYYY, HH:mm');
}

export function formatMonth(time: Time): string {
  return dayjs(time).format('MMMM YYYY');
}

export function formatRelativeTime(time: Time, now: Time = Date.now()): string {
  const minutes = dayjs(now).diff(time, 'minute');
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  if (hours < 24) return `${hours} h ago`;
  const days = Math.floor(hours / 24);
  return days < 7 ? `${days} d ago` : formatDate(time);
}
