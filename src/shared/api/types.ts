import type { components } from "./schema.generated";

/** Every named schema of the API. A queries module exports the aliases that only it needs. */
export type Schemas = components["schemas"];

export type ClientMessage = Schemas["ClientMessage"];
export type CompletionResult = Schemas["CompletionResult"];
export type ErrorCode = Schemas["ErrorCode"];
export type Hunt = Schemas["Hunt"];
export type HuntRole = Schemas["HuntRole"];
export type Notification = Schemas["Notification"];
export type Progress = Schemas["Progress"];
export type ProgressCompletion = Schemas["ProgressCompletion"];
export type ServerMessage = Schemas["ServerMessage"];
export type Session = Schemas["Session"];
export type Task = Schemas["Task"];
export type TaskType = Schemas["TaskType"];
export type User = Schemas["User"];

export type MessageType = ServerMessage["type"];

/** The WebSocket message of one type: `MessageOf<"tasks">`. */
export type MessageOf<Type extends MessageType> = Extract<ServerMessage, { type: Type }>;
