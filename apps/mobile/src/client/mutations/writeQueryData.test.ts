import { QueryClient } from "@tanstack/react-query";

import { writeQueryData } from "./writeQueryData";

const queryKey = ["signIns"];

test.each([
  ["an updater function keeps", (ids) => ids.slice(1), true],
  ["a whole value ends", ["second"], false],
])("%s the invalidation of a query", async (_name, updater, expected) => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKey, ["first", "second"]);
  await queryClient.invalidateQueries({ queryKey });

  await writeQueryData(queryClient, queryKey, updater);

  const state = queryClient.getQueryState(queryKey);
  expect(state).toMatchObject({ data: ["second"], isInvalidated: expected });
});
