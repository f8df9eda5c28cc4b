// The operations of the model-based test. `model` maps a customer id to { name, positions }, where positions maps
// a position id to { kindId, widthMm }. An operation changes the model only after its service has returned.
import { CUSTOMER_FIELDS } from "../../src/domain/customer";
import { buildClearPlan } from "../../src/domain/clearPlan";
import { toFormValues } from "../../src/domain/fields";
import { clearData, loadClearInventory } from "../../src/services/clearData";
import { editCustomer } from "../../src/services/customers";
import { deletePosition, savePosition } from "../../src/services/positions";
import { addCustomer, addPosition, buildSheetValues } from "../support/storage";

const pickEntry = (map, index) => [...map][index % map.size] ?? [];

function pickPosition(model, index) {
  const [customerId, customer] = pickEntry(model, index);
  const [positionId, position] = customer ? pickEntry(customer.positions, index) : [];
  return position && { customer, position, sheet: { customerId, positionId, kindId: position.kindId } };
}

async function clearScope(adapters, scope) {
  await clearData(adapters, buildClearPlan(loadClearInventory(adapters), scope), "DELETE");
}

export const OPERATIONS = {
  createCustomer(adapters, model, { name }) {
    model.set(addCustomer(adapters, { name }), { name, positions: new Map() });
  },

  renameCustomer(adapters, model, { index, name }) {
    const [customerId, customer] = pickEntry(model, index);
    if (!customer) return;
    editCustomer(adapters, customerId, toFormValues(CUSTOMER_FIELDS, { name }));
    customer.name = name;
  },

  insertPosition(adapters, model, { index, kindId, widthMm }) {
    const [customerId, customer] = pickEntry(model, index);
    customer?.positions.set(addPosition(adapters, customerId, kindId, { widthMm }), { kindId, widthMm });
  },

  editPosition(adapters, model, { index, widthMm }) {
    const target = pickPosition(model, index);
    if (!target) return;
    savePosition(adapters, target.sheet, buildSheetValues(adapters, target.sheet, { widthMm }));
    target.position.widthMm = widthMm;
  },

  deletePosition(adapters, model, { index }) {
    const target = pickPosition(model, index);
    if (!target) return;
    deletePosition(adapters, target.sheet);
    target.customer.positions.delete(target.sheet.positionId);
  },

  async clearCustomer(adapters, model, { index }) {
    const [customerId] = pickEntry(model, index);
    await clearScope(adapters, { type: "customer", customerId });
    model.delete(customerId);
  },

  async clearEverything(adapters, model) {
    await clearScope(adapters, { type: "everything" });
    model.clear();
  },
};

export class InjectedError extends Error {}

/** Returns `adapters` whose database and file calls fail `length` times, starting at call number `callIndex`. */
export function injectFailure(adapters, { callIndex, length }) {
  let callCount = 0;
  const wrapMethod =
    (method) =>
    (source, ...rest) => {
      // A failing ROLLBACK is not modelled: SQLite completes it from the journal.
      const isDue = source !== "ROLLBACK" && callCount >= callIndex && callCount < callIndex + length;
      callCount += 1;
      if (isDue) throw new InjectedError(`Injected failure at call ${callCount}`);
      return method(source, ...rest);
    };
  const wrapAdapter = (adapter, methodNames) => ({
    ...adapter,
    ...Object.fromEntries(methodNames.map((name) => [name, wrapMethod(adapter[name])])),
  });
  return {
    ...adapters,
    database: wrapAdapter(adapters.database, ["execSync", "runSync", "getAllSync", "getFirstSync"]),
    fileStore: wrapAdapter(adapters.fileStore, ["writeFile", "deleteFile", "hasFile", "listFileNames"]),
  };
}
