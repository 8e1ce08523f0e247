import { fireEvent, render, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { Button } from "./Button";
import { FormTextField } from "./FormTextField";

function NameForm({ variant }) {
  const { control, handleSubmit } = useForm({ defaultValues: { name: "" } });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        variant={variant}
        maxLength={5}
        requiredMessage="Enter a name."
      />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </>
  );
}

test.each([
  ["   ", "Enter a name."],
  ["Launch!", "Too long by 2 characters. The limit is 5."],
])("submitting %j shows %s", async (text, expected) => {
  render(<NameForm />);

  fireEvent.changeText(screen.getByLabelText("Name"), text);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByRole("alert")).toHaveTextContent(expected);
});

test("text over the limit is counted in code points", () => {
  render(<NameForm />);

  fireEvent.changeText(screen.getByLabelText("Name"), "🎉".repeat(6));

  expect(screen.getByText("6/5")).toBeOnTheScreen();
});

test("a line break pasted into a title becomes a space", () => {
  render(<NameForm variant="title" />);

  fireEvent.changeText(screen.getByLabelText("Name"), "Q3\r\nGo");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Q3 Go");
});
