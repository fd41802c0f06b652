/** A cell that cannot be read without guessing. */
class CellError extends Error {
  constructor(code) {
    super(`Cell is not readable: ${code}`);
    this.code = code;
  }
}

module.exports = { CellError };
