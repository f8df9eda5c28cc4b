import * as fc from "fast-check";
import { buildClearPlan, parseCutoff } from "../../src/domain/clearPlan";
import { clearData, loadClearInventory } from "../../src/services/clearData";
import { loadCustomers } from "../../src/services/customers";
import { addCustomer, addPosition, backdateAdapters, countRows, createOpenAdapters } from "../support/storage";

const ageInDays = fc.integer({ min: 0, max: 60 });
const customerArbitrary = fc.record({
  name: fc.constantFrom("Rossi", "ROSSI", "Rossi 2", "王伟", "Иванов", "Weiß"),
  age: ageInDays,
  positionAges: fc.array(ageInDays, { maxLength: 3 }),
});

/** Stores the customers, and returns each one's id with the age of its latest change. */
function seedCustomers(adapters, customers) {
  return customers.map(({ name, age, positionAges }) => {
    const [creationAge, ...laterAges] = [age, ...positionAges].sort((first, second) => second - first);
    const id = addCustomer(backdateAdapters(adapters, creationAge), { name });
    for (const positionAge of laterAges) addPosition(backdateAdapters(adapters, positionAge), id, "wood_window");
    return { id, latestAge: Math.min(age, ...positionAges) };
  });
}

test("for any data and N, exactly what was shown is deleted and every other file is unchanged", async () => {
  const property = fc.asyncProperty(
    fc.array(customerArbitrary),
    fc.integer({ min: 1, max: 60 }),
    async (customers, days) => {
      const adapters = await createOpenAdapters();
      adapters.fileStore.files.set("notes.txt", "unrelated").set("survey_lost_20200101.txt", "unowned");
      const seededCustomers = seedCustomers(adapters, customers);
      const originalFiles = [...adapters.fileStore.files];
      const originalPositionCount = countRows(adapters, "positions");
      const scope = { type: "older", ...parseCutoff(String(days), adapters.clock.now()) };
      const plan = buildClearPlan(loadClearInventory(adapters), scope);

      await clearData(adapters, plan, "DELETE");

      const toIds = (items) => new Set(items.map(({ id }) => id));
      expect(toIds(plan.customers)).toEqual(toIds(seededCustomers.filter(({ latestAge }) => latestAge > days)));
      expect(toIds(loadCustomers(adapters))).toEqual(
        toIds(seededCustomers.filter(({ latestAge }) => latestAge <= days)),
      );
      expect(originalPositionCount - countRows(adapters, "positions")).toBe(plan.positionCount);
      expect(plan.fileNames).toHaveLength(plan.customers.length);
      expect([...adapters.fileStore.files]).toEqual(originalFiles.filter(([name]) => !plan.fileNames.includes(name)));
      adapters.database.close();
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 100 });
});
