import { act, fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { createMessage, renderChat } from "../../../../test/renderChat";

// Spies that record which of the list's cells, and which of the rows inside them, render.
const mockRenderCell = jest.fn();
const mockRenderRow = jest.fn();
jest.mock("./HistoryRow", () => ({
  HistoryRow(props) {
    const { HistoryRow } = jest.requireActual("./HistoryRow");
    mockRenderCell(props.row.message.sequence);
    return <HistoryRow {...props} />;
  },
}));
jest.mock("../message/ConversationRow", () => ({
  ConversationRow(props) {
    mockRenderRow(props.row.message.sequence);
    return jest.requireActual("../message/ConversationRow").ConversationRow(props);
  },
}));

const MESSAGES = Array.from({ length: 10 }, (_, index) => createMessage(index + 1));

async function renderMessages(unreadCount = 0) {
  const session = { unreadCount, readSequence: MESSAGES.length - unreadCount };
  const context = await renderChat({ messages: MESSAGES, session });
  await act(() => jest.advanceTimersByTimeAsync(100));
  jest.clearAllMocks();
  return context;
}

async function reportListLayout() {
  fireEvent(screen.getByTestId("message-list"), "contentSizeChange", 390, 2000);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

describe("render counts", () => {
  test("a new message renders each cell once", async () => {
    const { socket } = await renderMessages();

    await act(async () => socket.receive("message:new", createMessage(11)));

    expect(mockRenderCell).toHaveBeenCalledTimes(11);
  });

  test("a new message renders the row of no other cell", async () => {
    const { socket } = await renderMessages();

    await act(async () => socket.receive("message:new", createMessage(11)));

    expect(mockRenderRow.mock.calls).toEqual([[11]]);
  });

  test("an edit renders only its own cell", async () => {
    const { socket } = await renderMessages(2);

    await act(async () =>
      socket.receive("message:update", { ...MESSAGES[4], body: "Edited", revision: 11 }),
    );

    expect(mockRenderCell.mock.calls).toEqual([[5]]);
  });
});

describe("opening at the first unread message", () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [8, 1],
    [2, 0],
  ])("%i unread messages have %i skeletons before the scroll", async (unreadCount, expected) => {
    await renderMessages(unreadCount);

    expect(screen.queryAllByLabelText("Loading")).toHaveLength(expected);
  });

  test("the scroll removes the skeleton", async () => {
    jest.spyOn(FlatList.prototype, "scrollToIndex").mockImplementation(() => {});
    await renderMessages(8);

    await reportListLayout();

    expect(screen.queryByLabelText("Loading")).not.toBeOnTheScreen();
  });

  test("a scroll that keeps failing does not leave the skeleton", async () => {
    await renderMessages(8);

    // The test renderer measures no row, so every attempt fails.
    for (let attemptCount = 0; attemptCount < 12; attemptCount += 1) await reportListLayout();

    expect(screen.queryByLabelText("Loading")).not.toBeOnTheScreen();
  });
});
