import type { EpochMs } from 'domain/calendar';

export interface Clock {
  now(): EpochMs;
}
