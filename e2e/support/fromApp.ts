import { require } from "tsx/cjs/api";

// The app is a CommonJS package, whose named exports Playwright's own loader cannot see.
export const { createI18n } = require("../../app/locales", import.meta.url);
export const { colors, gradients } = require("../../app/constants/design", import.meta.url);
