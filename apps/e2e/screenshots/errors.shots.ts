import { defineScene, expect } from "../support";

defineScene("error-boundary", { user: "Ana" }, async (page) => {
  // A null row in the feed makes the app throw while it renders.
  await page.route(/\/notifications(\?.*)?$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), results: [null] } });
  });
  await page.reload();
  await expect(page.getByText("Threadwork couldn't show this screen.")).toBeVisible();
});
