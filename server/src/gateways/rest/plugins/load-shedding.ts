import underPressure from "@fastify/under-pressure";

import { DomainError } from "../../../domain/errors.js";
import type { Api } from "../api.js";

/** The delay is averaged over this interval, so that one pause or burst refuses nothing. */
const SAMPLE_INTERVAL_MS = 5000;

class OverloadError extends DomainError {
  constructor() {
    super("service_unavailable", "The server is overloaded");
  }
}

/** Refuses requests while the mean event loop delay exceeds `maxEventLoopDelayMs`, unless it is 0. */
export async function registerLoadShedding(api: Api, maxEventLoopDelayMs: number): Promise<void> {
  await api.register(underPressure, {
    maxEventLoopDelay: maxEventLoopDelayMs,
    sampleInterval: SAMPLE_INTERVAL_MS,
    customError: OverloadError,
  });
}
