import { KINDS } from "../src/domain/kinds";
import { addCustomer, addPosition, backdateAdapters } from "./seeding";

export const DATA_SIZES = {
  usual: { customerCount: 200, surveyPositionCount: 50 },
  large: { customerCount: 2000, surveyPositionCount: 500 },
};

const FAMILY_NAMES = [
  "Rossi",
  "Bianchi",
  "Müller",
  "Ferrari",
  "García",
  "Novák",
  "Dubois",
  "Costa",
  "Weiß",
  "O'Brien",
  "Conti",
];
const GIVEN_NAMES = [
  "Anna",
  "Luca",
  "Marta",
  "Niccolò",
  "Jürgen",
  "Sofia",
  "Paolo",
  "Zoë",
  "Elena",
  "Tomás",
  "Ida",
  "Karl",
  "Mia",
];
const STREETS = [
  "Via Roma",
  "Corso Italia",
  "Via dei Tigli",
  "Piazza Erbe",
  "Via al Lago",
  "Viale Verona",
  "Via Dante",
];
const ROOMS = ["Kitchen", "Living room", "Bedroom", "Bathroom", "Attic", "Study", "Cellar"];
const HISTORY_DAYS = 1500;
const MAX_OLDER_POSITION_COUNT = 10;

const pickItem = (items, index) => items[index % items.length];

function addSurvey(adapters, customerIndex, positionCount) {
  const customerId = addCustomer(adapters, {
    name: `${pickItem(GIVEN_NAMES, customerIndex)} ${pickItem(FAMILY_NAMES, customerIndex)}`,
    address: `${pickItem(STREETS, customerIndex)} ${(customerIndex % 180) + 1}, Trento`,
    phone: `+39 0461 ${String(customerIndex).padStart(6, "0")}`,
  });
  for (let index = 0; index < positionCount; index += 1) {
    addPosition(adapters, customerId, pickItem(KINDS, index).id, {
      location: pickItem(ROOMS, index),
      widthMm: 600 + ((index * 137) % 900),
      heightMm: 1500 + ((index * 211) % 900),
    });
  }
  return customerId;
}

/** Adds `customerCount` customers. The newest has `surveyPositionCount` positions, and its id is returned. */
export function seedGeneratedData(adapters, { customerCount, surveyPositionCount }) {
  for (let index = 1; index < customerCount; index += 1) {
    const ageDays = Math.ceil(HISTORY_DAYS * (1 - index / customerCount));
    addSurvey(backdateAdapters(adapters, ageDays), index, (index % MAX_OLDER_POSITION_COUNT) + 1);
  }
  return addSurvey(adapters, 0, surveyPositionCount);
}
