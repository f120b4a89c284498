import { format } from "node:util";
import "./deviceFakes";
import "./network";
import { resetPhotoFakes } from "./photoFakes";
import { configure } from "@testing-library/react-native";
import { killApp } from "./app";
import { resetPhone } from "./phone";
import { closeStandIn, openStandIn } from "./standIn";

configure({ asyncUtilTimeout: 20_000 });

let complaints = [];
console.error = (...message) => void complaints.push(format(...message));

beforeEach(async () => {
  // The app updates whenever a real answer arrives, which no `act` can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = [];
  jest.clearAllMocks();
  resetPhone();
  resetPhotoFakes();
  await openStandIn();
});

afterEach(async () => {
  await killApp();
  await closeStandIn();
  expect(complaints).toEqual([]);
});
