import { expect, test } from "vitest";

import { uploadImage } from "../support/images.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser } from "../support/test-user.js";

const server = await setUpTestServer();

test("concurrent edits of the name and the avatar both apply", async () => {
  const user = await createUser(server);
  const avatarKey = await uploadImage(user);

  await Promise.all([
    user.fetchJson("PATCH", "/me", { avatarKey }),
    user.fetchJson("PATCH", "/me", { displayName: "Zoë" }),
  ]);

  expect(await user.fetchJson("GET", "/me")).toMatchObject({ displayName: "Zoë", avatarKey });
});
