import { fireEvent, screen } from "@testing-library/react-native";

import { createHunt, createPage } from "../../../../../test/fixtures/entities";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../../test/support/render-app";

const REWARD = {
  id: "reward-1",
  huntId: "hunt-1",
  name: "Free coffee",
  description: "",
  imageKey: null,
  thresholdPoints: 50,
  topRank: null,
  grant: null,
};

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openRewardList(rewardCount: number): Promise<void> {
  context.server
    .on("GET /hunts/hunt-1", () => createHunt({ isOrganizer: true, rewardCount }))
    .on("GET /hunts/hunt-1/rewards", () => createPage([REWARD]))
    .on("PATCH /rewards/reward-1", () => REWARD)
    .on("DELETE /rewards/reward-1", () => undefined);
  await renderApp(context, { path: "editor/hunt-1/rewards" });
}

it("clears the threshold of a reward that changes to a rank", async () => {
  await openRewardList(1);

  fireEvent.press(await screen.findByRole("button", { name: "Free coffee" }));
  fireEvent.press(await screen.findByRole("radio", { name: "By rank" }));
  fireEvent.press(screen.getByRole("button", { name: "Save reward" }));

  await screen.findByRole("button", { name: "Add reward" });
  expect(context.server.getRequests("PATCH /rewards/reward-1")).toMatchObject([
    { body: { thresholdPoints: null, topRank: 3 } },
  ]);
});

it("sends only the fields that were edited", async () => {
  await openRewardList(1);

  fireEvent.press(await screen.findByRole("button", { name: "Free coffee" }));
  fireEvent.changeText(await screen.findByLabelText("Name"), "Free tea");
  fireEvent.press(screen.getByRole("button", { name: "Save reward" }));

  await screen.findByRole("button", { name: "Add reward" });
  expect(context.server.getRequests("PATCH /rewards/reward-1").map(({ body }) => body)).toEqual([
    { name: "Free tea" },
  ]);
});

it("deletes a reward after a confirmation", async () => {
  await openRewardList(1);

  fireEvent.press(await screen.findByRole("button", { name: "Free coffee" }));
  fireEvent.press(await screen.findByRole("button", { name: "Delete reward" }));
  fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

  await screen.findByRole("button", { name: "Add reward" });
  expect(context.server.getRequests("DELETE /rewards/reward-1")).toHaveLength(1);
});

it("explains the limit of 20 rewards", async () => {
  await openRewardList(20);

  expect(await screen.findByText(/up to 20 rewards/)).toBeOnTheScreen();
});
