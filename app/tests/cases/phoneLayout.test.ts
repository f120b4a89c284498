import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { askForCode, EMAIL_FIELD, launchApp, press } from "../support/app";
import { launchWithCase, openCase } from "./scene";

const { insets } = initialWindowMetrics;
afterEach(() => void Object.assign(insets, { left: 0, bottom: 0 }));

/** The nearest view around an element that passes the test. */
const around = (element, passes) => (passes(element) ? element : around(element.parent, passes));

test("the keyboard does not cover Welcome's button on a phone with a home bar", async () => {
  const [keyboardTop, formTop, formHeight] = [500, 400, 140];
  insets.bottom = 34;
  await launchApp();
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const watched = (element) => around(element, ({ type, props }) => type === View && props.onLayout);
  const [room, form] = [watched(scroller), watched(screen.getByLabelText(EMAIL_FIELD))];
  const roomHeight = keyboardTop + insets.bottom;
  room.instance.measureInWindow = (tell) => tell(0, 0, 390, roomHeight);
  form.instance.measureInWindow = (tell) => tell(0, formTop, 390, formHeight);
  for (const height of [844, roomHeight]) fireEvent(room, "layout", { nativeEvent: { layout: { height } } });

  const [{ y: scrolled }] = scroller.instance.scrollTo.mock.lastCall;
  expect(formTop + formHeight - scrolled).toBeLessThan(keyboardTop);
});

test("Android's keyboard is closed before Code entry, which then hears it open", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await launchApp();
  await askForCode();
  expect(dismiss).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test("on a phone held sideways, Back and Send are clear of the notch", async () => {
  insets.left = 59;
  await launchWithCase();
  await openCase();
  const maxWidthOf = ({ props }) => StyleSheet.flatten(props.style)?.maxWidth;
  for (const name of ["Back", "Send"]) {
    const column = around(screen.getByRole("button", { name }), maxWidthOf);
    expect((Dimensions.get("window").width - maxWidthOf(column)) / 2).toBeGreaterThanOrEqual(insets.left);
  }
});

test("a dialog turns with the phone, and takes the first tap while the keyboard is open", async () => {
  await launchWithCase();
  await openCase();
  await press("Translate");
  await screen.findByTestId("language-picker");
  const dialog = screen.UNSAFE_getByType(Modal);
  expect(dialog.props.supportedOrientations).toEqual(["portrait", "landscape"]);
  expect(dialog.findByType(ScrollView).props.keyboardShouldPersistTaps).toBe("handled");
});
