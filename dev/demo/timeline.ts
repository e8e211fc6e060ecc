import { min, set, subBusinessDays, subMinutes } from "date-fns";

/** The organisation is set up this many workdays ago. A token lasts 30 days, which bounds it. */
export const FIRST_WORKDAY = 20;

/** Fixed, so that a load that passes midnight keeps its dates consistent. */
export const LOAD_TIME = new Date();

interface TimelineEvent {
  time: Date;
  run: (time: Date) => Promise<unknown>;
}

/** A time within the hour `hours`. A time that today has not reached moves to the last hour. */
export function getWorkTime(workdaysAgo: number, hours: number): Date {
  const minutes = (workdaysAgo * 13 + hours * 7) % 60;
  const time = set(subBusinessDays(LOAD_TIME, workdaysAgo), { hours, minutes });
  return min([time, subMinutes(LOAD_TIME, 60 - 2 * hours)]);
}

/** The values of `workdaysAgo` from the day after set-up to `lastWorkday`, oldest first. */
export function listWorkdays(lastWorkday: number): number[] {
  return Array.from(
    { length: FIRST_WORKDAY - lastWorkday },
    (_, index) => FIRST_WORKDAY - 1 - index,
  );
}

/** Runs events in the order of their times, with the clock of demo_api.py set to each. */
export class Timeline {
  private readonly events: TimelineEvent[] = [];

  constructor(private readonly apiUrl: string) {}

  /** An event may add later events while it runs. */
  addEvent(time: Date, run: TimelineEvent["run"]): void {
    this.events.push({ time, run });
    this.events.sort((first, second) => +first.time - +second.time);
  }

  async replayEvents(): Promise<void> {
    for (let event = this.events.shift(); event; event = this.events.shift()) {
      await this.setClock(event.time);
      await event.run(event.time);
    }
  }

  setClock(time: Date): Promise<void> {
    return this.sendRequest("PUT", `/demo/clock?time=${time.toISOString()}`);
  }

  runCronJobs(): Promise<void> {
    return this.sendRequest("POST", "/demo/jobs");
  }

  private async sendRequest(method: string, path: string): Promise<void> {
    const { ok, status } = await fetch(this.apiUrl + path, { method });
    if (!ok) throw new Error(`${method} ${path} returned status=${status}`);
  }
}
