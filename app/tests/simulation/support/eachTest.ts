import { afterAll, beforeAll, beforeEach } from "vitest";
import { startBackend } from "./backend";
import { newWorld } from "./world";

export let backend, world, clock, device, network;

/** One stand-in for the file, and a new world for each test. */
export function worldForEachTest() {
  beforeAll(async () => void (backend = await startBackend()));
  afterAll(() => backend.close());
  beforeEach(async () => {
    world = await newWorld(backend);
    ({ clock, device, network } = world);
  });
}
