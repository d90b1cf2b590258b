import { act, screen } from "@testing-library/react-native";

import { createTestContext, renderApp } from "../../../../test/support/render-app";
import { serveHunt } from "../../../../test/support/serve-hunt";

/** A component that renders again gives its views new props objects. */
function getPropsOfTexts(): Map<string, unknown> {
  return new Map(
    screen.getAllByText(/./).map((text) => [(text.children as string[]).join(""), text.props]),
  );
}

it("renders only the countdown again as the seconds pass", async () => {
  const context = await createTestContext();
  jest.setSystemTime(Date.parse("2030-06-01T10:00:00Z"));
  serveHunt(context.server);
  await renderApp(context, { path: "hunts/hunt-1/tasks" });
  await screen.findByRole("button", { name: "The iron lady" });
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  const previousProps = getPropsOfTexts();

  await act(() => jest.advanceTimersByTimeAsync(3_000));

  const renderedTexts = [...getPropsOfTexts()]
    .filter(([text, props]) => previousProps.get(text) !== props)
    .map(([text]) => text);
  expect(renderedTexts).toEqual(["Ends in 59:55"]);
});
