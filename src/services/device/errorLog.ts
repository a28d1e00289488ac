import type { LogError } from '@/services/errorLog';

/** Writes to the phone's system log. Nothing leaves the device. */
export const logError: LogError = (operation, error) => console.warn(`${operation} failed`, error);
