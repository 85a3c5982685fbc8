import type { Notice } from './notifications';

export type ListeningNotice = Omit<Notice, 'id'>;

/** Keeps the app running out of sight, behind a notification that says why. */
export interface ListeningService {
  /** Starts it if the system allows that now, or changes its words. */
  show(notice: ListeningNotice): Promise<void>;
  stop(): Promise<void>;
  isRunning(): boolean;
}

/** Only Android has one. */
export const listeningService: ListeningService = {
  show: async () => {},
  stop: async () => {},
  isRunning: () => false,
};
