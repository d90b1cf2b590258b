interface RunningRead<Result> {
  result: Promise<Result>;
  nextResult?: Promise<Result>;
}

/**
 * Lets concurrent callers with the same key share one read. A caller never joins a read that has
 * already begun: it shares the next one, so it sees every commit that preceded its call.
 */
export class SharedReads<Result> {
  private readonly runningReads = new Map<string, RunningRead<Result>>();

  read(key: string, runRead: () => Promise<Result>): Promise<Result> {
    const running = this.runningReads.get(key);
    if (!running) return this.startRead(key, runRead);
    const startNextRead = (): Promise<Result> => this.startRead(key, runRead);
    return (running.nextResult ??= running.result.then(startNextRead, startNextRead));
  }

  private startRead(key: string, runRead: () => Promise<Result>): Promise<Result> {
    const running: RunningRead<Result> = { result: runRead() };
    this.runningReads.set(key, running);
    const releaseKey = (): void => {
      if (!running.nextResult) this.runningReads.delete(key);
    };
    running.result.then(releaseKey, releaseKey);
    return running.result;
  }
}
