/** Knows whose screens are mounted, so that an address is erased only when nothing can write for it any more. */
export type Occupancy = {
  /** Returns the way to leave. */
  enter: (address: string) => () => void;
  vacated: (address: string) => Promise<void>;
};

export function createOccupancy(): Occupancy {
  const stays = new Map<string, Promise<void>>();
  return {
    enter: (address) => {
      let leave = (): void => {};
      stays.set(address, new Promise((resolve) => (leave = resolve)));
      return leave;
    },
    vacated: async (address) => stays.get(address),
  };
}
