// Built-ins that a phone provides and the older command-line VM lacks.

function defineMethod(prototype, name, method) {
  Object.defineProperty(prototype, name, { value: method, configurable: true, writable: true });
}

const typedArrayPrototype = Object.getPrototypeOf(Uint8Array.prototype);

for (const prototype of [Array.prototype, String.prototype, typedArrayPrototype]) {
  defineMethod(prototype, 'at', function (index) {
    return this[index < 0 ? this.length + index : index];
  });
}

for (const prototype of [Array.prototype, typedArrayPrototype]) {
  defineMethod(prototype, 'toReversed', function () {
    return this.slice().reverse();
  });
}

globalThis.TextEncoder = class {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (character) => character.charCodeAt(0));
  }
};

globalThis.console = { log: print, warn: print, error: print };
globalThis.performance = { now: Date.now };
