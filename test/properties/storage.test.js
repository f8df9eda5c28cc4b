import * as fc from "fast-check";
import { KINDS } from "../../src/domain/kinds";
import { formatSurveyFile } from "../../src/domain/surveyText";
import { loadCustomers } from "../../src/services/customers";
import { retryPendingFileOperations } from "../../src/services/surveyFiles";
import { openStorage } from "../../src/services/startup";
import { loadSurvey } from "../../src/services/surveys";
import { copyStoredState, countRows, createOpenAdapters } from "../support/storage";
import { InjectedError, injectFailure, OPERATIONS } from "./storageModel";

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 100);
const NO_FAILURE = { callIndex: 0, length: 0 };

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    "createCustomer",
    "insertPosition",
    "insertPosition",
    "renameCustomer",
    "restart",
  ),
  index: fc.nat(9),
  name: fc.constantFrom("Rossi", "ROSSI", "Rossi 2", "Bianchi", "王伟"),
  kindId: fc.constantFrom(...KINDS.map(({ id }) => id)),
  widthMm: fc.integer({ min: 100, max: 6000 }),
  failure: fc.oneof(
    fc.constant(NO_FAILURE),
    fc.record({ callIndex: fc.nat(22), length: fc.constantFrom(1, 2, Infinity) }),
  ),
});

async function restartWithFailure(adapters, failure) {
  const restartedAdapters = await copyStoredState(adapters);
  adapters.database.close();
  openStorage(restartedAdapters);
  await retryPendingFileOperations(injectFailure(restartedAdapters, failure));
  return restartedAdapters;
}

async function runOperation(adapters, model, step) {
  try {
    await OPERATIONS[step.type](injectFailure(adapters, step.failure), model, step);
  } catch (error) {
    if (!(error instanceof InjectedError)) throw error;
  }
}

function expectStorageToMatch(adapters, model) {
  const surveys = loadCustomers(adapters).map(({ id }) => loadSurvey(adapters, id));
  const toModelPositions = (positions) =>
    new Map(positions.map(({ id, kindId, widthMm }) => [id, { kindId, widthMm }]));
  const storedModel = new Map(
    surveys.map(({ customer, positions }) => [
      customer.id,
      { name: customer.name, positions: toModelPositions(positions) },
    ]),
  );

  expect(storedModel).toEqual(model);
  expect(countRows(adapters, "positions")).toBe(surveys.flatMap(({ positions }) => positions).length);
  expect(adapters.fileStore.files).toEqual(
    new Map(surveys.map((survey) => [survey.customer.fileName, formatSurveyFile(survey)])),
  );
  expect(countRows(adapters, "pending_file_operations")).toBe(0);
}

test(
  "after any sequence and a restart, storage holds exactly the confirmed changes",
  async () => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: "max" }), async (steps) => {
      const model = new Map();
      let adapters = await createOpenAdapters();
      for (const step of steps) {
        if (step.type === "restart") adapters = await restartWithFailure(adapters, step.failure);
        else await runOperation(adapters, model, step);
      }

      adapters = await restartWithFailure(adapters, NO_FAILURE);

      expectStorageToMatch(adapters, model);
      adapters.database.close();
    });

    await fc.assert(property, { seed: 20270110, numRuns: SEQUENCE_COUNT });
  },
  60 * 60_000,
);
