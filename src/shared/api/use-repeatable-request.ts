import { useRef } from "react";

import { useDevice } from "@/shared/providers/device.provider";

type SendRepeatably = <Result>(
  content: unknown,
  sendRequest: (clientId: string) => Promise<Result>,
) => Promise<Result>;

/**
 * Gives a request that creates something its `clientId`. Sending the same `content` after a failure
 * reuses the id, so the server creates nothing more if only its response was lost.
 */
export function useRepeatableRequest(): SendRepeatably {
  const { random } = useDevice();
  const unconfirmedRequest = useRef<{ contentJson: string; clientId: string }>(null);

  return async (content, sendRequest) => {
    const contentJson = JSON.stringify(content);
    if (unconfirmedRequest.current?.contentJson !== contentJson) {
      unconfirmedRequest.current = { contentJson, clientId: random.createUuid() };
    }
    const result = await sendRequest(unconfirmedRequest.current.clientId);
    unconfirmedRequest.current = null;
    return result;
  };
}
