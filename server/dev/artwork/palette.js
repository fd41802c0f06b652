const PALETTE = {
  white: "#fbfaf7",
  cream: "#f3ebdd",
  mist: "#e3eaee",
  concrete: "#c4c3bf",
  charcoal: "#2a323d",
  oak: "#dcb584",
  walnut: "#96643f",
  brick: "#b8674b",
  terracotta: "#d5744d",
  blush: "#efcdbd",
  mustard: "#e5ac3c",
  sage: "#a9bfa6",
  forest: "#2f5f52",
  teal: "#1f8a82",
  navy: "#2e4769",
};

module.exports = { PALETTE };
