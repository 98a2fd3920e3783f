// Built-ins that the phones' Hermes has and the older command-line VM lacks. Add nothing that the phones lack.
function add(owner, name, value) {
  if (!(name in owner)) Object.defineProperty(owner, name, { value, writable: true, configurable: true });
}

for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Int8Array.prototype)]) {
  add(prototype, 'at', function (index) {
    return this[index < 0 ? this.length + index : index];
  });
}

add(
  globalThis,
  'TextEncoder',
  class {
    encode(text) {
      return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
    }
  },
);

const BASE_64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
add(globalThis, 'atob', (text) =>
  text.replace(/([^=]{2,4})=*/g, (_, digits) => {
    const bits = digits
      .padEnd(4, 'A')
      .split('')
      .reduce((sum, digit) => sum * 64 + BASE_64.indexOf(digit), 0);
    return String.fromCharCode(bits >> 16, (bits >> 8) & 255, bits & 255).slice(0, digits.length - 1);
  }),
);
