/** Where the web app's screens live. The server answers these with the app, and mail links to them. */
export const SCREEN_PATHS = {
  cases: "/",
  welcome: "/sign-in",
  codeEntry: "/sign-in/code",
  caseDetail: "/case/:caseId",
  newCase: "/new-case/:shopId",
  settings: "/settings",
} as const;
