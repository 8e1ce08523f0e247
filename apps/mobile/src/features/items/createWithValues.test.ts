import { createWithValues } from "./createWithValues";

test("a create that stored the values needs no update", async () => {
  const update = jest.fn();

  await createWithValues({ name: "Design" }, async () => ({ name: "Design" }), update);

  expect(update).not.toHaveBeenCalled();
});

test("a repeated create that returns an earlier name is followed by an update", async () => {
  const create = async () => ({ name: "Desing" });
  const update = async () => ({ name: "Design" });

  expect(await createWithValues({ name: "Design" }, create, update)).toEqual({ name: "Design" });
});
