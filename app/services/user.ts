import type { User, UserChange } from "@complaint-tracker/contract";
import type { AxiosInstance } from "axios";

export async function readUser(http: AxiosInstance): Promise<User> {
  return (await http.get<User>("/me")).data;
}

export async function changeUser(http: AxiosInstance, change: UserChange): Promise<User> {
  return (await http.patch<User>("/me", change)).data;
}
