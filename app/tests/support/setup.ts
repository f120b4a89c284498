import { format } from "node:util";
import "./deviceFakes";
import "./network";
import { resetPhotoFakes } from "./photoFakes";
import { configure } from "@testing-library/react-native";
import { killApp } from "./app";
import { resetPhone } from "./phone";
import { closeStandIn, openStandIn } from "./standIn";

configure({ asyncUtilTimeout: 20_000 });

// A killed app's timers end with its test, so that none fires in the next test or keeps jest from ending.
const timers = [];
for (const name of ["setTimeout", "setInterval"]) {
  const start = globalThis[name];
  globalThis[name] = Object.assign((...call) => timers[timers.push(start(...call)) - 1], start);
}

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
  timers.splice(0).forEach((timer) => clearTimeout(timer));
  expect(complaints).toEqual([]);
});
