// Node's types leave WebAssembly out.
declare const WebAssembly: {
  compile: (bytes: Buffer) => Promise<object>;
  Instance: new (module: object, imports: object) => object;
};
