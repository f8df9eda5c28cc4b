import { fireEvent, screen } from "@testing-library/react-native";
import { Dropdown } from "react-native-element-dropdown";
import { seedGeneratedData } from "../../dev/generatedData";
import ElementTile from "../../src/components/survey/ElementTile";
import HomeHeader from "../../src/components/customers/HomeHeader";
import { getInput, pressButton, renderApp, renderSheet, selectRadio } from "../support/app";
import { createOpenAdapters, recordStatements } from "../support/storage";

// A parent that renders again passes a new props object.
const listProps = (components) =>
  components.flatMap((type) => screen.UNSAFE_getAllByType(type).map(({ props }) => props));

describe("a digit typed in a measurement", () => {
  test("runs no query", async () => {
    const adapters = await renderSheet("Wooden window", [["wood_window"]]);
    const statements = recordStatements(adapters);

    for (const text of ["1", "12", "120", "1200"]) fireEvent.changeText(getInput("Width"), text);

    expect(statements).toEqual([]);
  });

  test.each(["Wooden window", "Interior door", "Roller shutter"])(
    "on the %s sheet renders no picker or screen beneath",
    async (label) => {
      await renderSheet(label, [["wood_window"], ["interior_door"], ["roller_shutter"]]);
      const components = [Dropdown, ElementTile, HomeHeader];
      const initialProps = listProps(components);

      for (const text of ["1", "12", "120", "1200"]) fireEvent.changeText(getInput("Width"), text);

      expect(listProps(components).filter((props, index) => props !== initialProps[index]).length).toBe(0);
    },
  );
});

describe("with 60 customers and a survey of 60 positions", () => {
  const INITIAL_ROW_COUNT = 10;

  beforeEach(async () => {
    const adapters = await createOpenAdapters();
    seedGeneratedData(adapters, { customerCount: 60, surveyPositionCount: 60 });
    await renderApp(adapters);
  });

  test("Home mounts only its first rows", () => {
    expect(screen.getAllByText(/, Trento$/)).toHaveLength(INITIAL_ROW_COUNT);
  });

  test("Survey view mounts only its first rows", async () => {
    await pressButton(/60 positions/);
    await pressButton(/^View survey/);

    expect(screen.getAllByText(/^Pos \d+$/)).toHaveLength(INITIAL_ROW_COUNT);
  });

  test("the clear-data list mounts only its first rows", async () => {
    await pressButton("Clear data");
    await selectRadio(/^Everything/);

    expect(screen.getAllByText("Not shared yet")).toHaveLength(INITIAL_ROW_COUNT);
  });
});
