import type { About, CodeGuess, CodeRequest, CodeSent, Session } from "@complaint-tracker/contract";
import type { AxiosInstance } from "axios";

export async function askForCode(http: AxiosInstance, request: CodeRequest): Promise<CodeSent> {
  return (await http.post<CodeSent>("/auth/code", request)).data;
}

export async function redeemCode(http: AxiosInstance, guess: CodeGuess): Promise<Session> {
  return (await http.post<Session>("/auth/verify", guess)).data;
}

export async function readAbout(http: AxiosInstance): Promise<About> {
  return (await http.get<About>("/about")).data;
}
