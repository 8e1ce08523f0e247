import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import PagerView from "react-native-pager-view";

import { Pager } from "./Pager";

function buildPager(props) {
  return (
    <Pager index={0} onIndexChange={jest.fn()} {...props}>
      <Text>Chat</Text>
      {null}
      <Text>Board</Text>
    </Pager>
  );
}

const getPagerView = () => screen.UNSAFE_getByType(PagerView);

function selectPage(position) {
  fireEvent(getPagerView(), "pageSelected", { nativeEvent: { position } });
}

test("starts on the given index", () => {
  render(buildPager({ index: 1 }));

  expect(getPagerView().props.initialPage).toBe(1);
});

test("creates no page for an empty child", () => {
  render(buildPager());

  expect(getPagerView().props.children).toHaveLength(2);
});

test("reports a swipe", () => {
  const onIndexChange = jest.fn();
  render(buildPager({ onIndexChange }));

  selectPage(1);

  expect(onIndexChange).toHaveBeenCalledWith(1);
});

test("moves the native pager when index changes", () => {
  render(buildPager());
  const setPage = jest.spyOn(getPagerView().instance, "setPageWithoutAnimation");

  screen.rerender(buildPager({ index: 1 }));

  expect(setPage).toHaveBeenCalledWith(1);
});

test("does not report a change of index as a swipe", () => {
  const onIndexChange = jest.fn();
  render(buildPager({ onIndexChange }));

  screen.rerender(buildPager({ index: 1, onIndexChange }));
  selectPage(1);

  expect(onIndexChange).not.toHaveBeenCalled();
});

test.each([
  ["dragging", true],
  ["settling", true],
  ["idle", false],
])(
  "with scrollEnabled off and the state %s, native scrolling is %s",
  (pageScrollState, expected) => {
    render(buildPager());
    fireEvent(getPagerView(), "pageScrollStateChanged", { nativeEvent: { pageScrollState } });

    screen.rerender(buildPager({ scrollEnabled: false }));

    expect(getPagerView().props.scrollEnabled).toBe(expected);
  },
);
