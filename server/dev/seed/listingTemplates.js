// priceFactor multiplies the city's monthly desk price. In a title, {district} and {capacity} are
// replaced. photoSubject is the file name prefix of the cover photo.
const TEMPLATES = {
  private_office: {
    capacityRange: [2, 8],
    sqmPerPerson: 5.5,
    priceFactor: 1.2,
    pricePeriods: ["month"],
    photoSubject: "private-office",
    titles: [
      "Sunny office for {capacity} in {district}",
      "Lockable room with a street view",
      "Quiet courtyard office for {capacity}",
      "Top-floor office with a skylight",
      "Corner room in a boutique building",
      "Move-in ready suite for {capacity}",
      "Private room in an architects' loft",
    ],
    openings: [
      "A private room with a solid door, windows that open and space for storage.",
      "Your own office at the quiet end of the floor, repainted last fall.",
      "A bright, well-insulated room where calls stay private.",
    ],
  },
  team_office: {
    capacityRange: [8, 36],
    sqmPerPerson: 7.5,
    priceFactor: 0.95,
    pricePeriods: ["month"],
    photoSubject: "team-office",
    titles: [
      "Brick-and-beam loft for {capacity}",
      "Full floor with its own elevator",
      "Open-plan headquarters in {district}",
      "Converted warehouse with 14-foot ceilings",
      "Penthouse suite with skyline views",
      "Wired and ready for a team of {capacity}",
      "Half floor with windows on three sides",
    ],
    openings: [
      "An open floor with its own entrance, a pantry and room to put your name on the door.",
      "A self-contained suite with an open work area and two enclosed rooms.",
      "High ceilings, original floors and a layout that can change as the team grows.",
    ],
  },
  desk: {
    capacityRange: [1, 3],
    sqmPerPerson: 4,
    priceFactor: 0.85,
    pricePeriods: ["month", "month", "day"],
    photoSubject: "desk",
    titles: [
      "Dedicated desk by the window",
      "Standing desk in a calm shared room",
      "Your own desk in {district}",
      "Desk with monitor and locker",
      "Writer's desk on a silent floor",
    ],
    openings: [
      "A desk that is yours alone, with a good chair and a lockable drawer.",
      "Leave your screen set up overnight in a small room of regulars.",
    ],
  },
  desk_sublet: {
    capacityRange: [2, 8],
    sqmPerPerson: 4.5,
    priceFactor: 0.7,
    pricePeriods: ["month"],
    photoSubject: "desk",
    titles: [
      "{capacity} spare desks in a design studio",
      "Share a floor with a friendly startup",
      "Row of {capacity} desks in {district}",
      "Desks in a small publishing house",
    ],
    openings: [
      "We have more room than people and would like considerate neighbors.",
      "Our team is in three days a week, so the office is calm and there is plenty of space.",
    ],
  },
  coworking: {
    capacityRange: [10, 60],
    sqmPerPerson: 5,
    priceFactor: 0.55,
    pricePeriods: ["month", "month", "day"],
    photoSubject: "coworking",
    titles: [
      "Hot desks in a plant-filled hall",
      "Neighborhood co-working in {district}",
      "Members' workspace with a library",
      "Flexible seats in a former print shop",
      "Co-working for makers and founders",
    ],
    openings: [
      "Pick any seat: long tables, booths, sofas or the silent reading room.",
      "An independent co-working space with a weekly lunch and no joining fee.",
    ],
  },
  studio: {
    capacityRange: [2, 10],
    sqmPerPerson: 11,
    priceFactor: 0.9,
    pricePeriods: ["month", "day", "hour"],
    photoSubject: "studio",
    titles: [
      "Daylight photo studio in {district}",
      "Artist's studio with north light",
      "Maker studio with a freight elevator",
      "Sound-treated recording room",
      "White-box studio with a utility sink",
    ],
    openings: [
      "Even daylight, tall walls and a floor that can take some paint.",
      "A working studio with extra power circuits and easy loading from the street.",
    ],
  },
  other: {
    capacityRange: [6, 20],
    sqmPerPerson: 3,
    priceFactor: 0.5,
    pricePeriods: ["hour", "day"],
    photoSubject: "meeting-room",
    titles: [
      "Boardroom for {capacity} with video calling",
      "Workshop room with whiteboard walls",
      "Offsite room in {district}",
    ],
    openings: ["A room for workshops and client days, set up the way you ask before you arrive."],
  },
};

const BUILDING_SENTENCES = [
  "The building is mostly designers, engineers and a few nonprofits.",
  "The lobby and elevators were renovated two years ago.",
  "We manage the building ourselves, so repairs happen the same day.",
  "Good coffee and a dozen lunch spots are within two blocks.",
  "Transit is a four-minute walk away.",
];

const CLOSING_SENTENCES = [
  "Utilities are included, and there is no broker fee.",
  "The price covers power, heating and internet.",
  "Come by on a weekday to see it in use.",
  "We can be flexible on the start date for the right people.",
];

module.exports = { TEMPLATES, BUILDING_SENTENCES, CLOSING_SENTENCES };
