const {
  blurInput,
  chainSteps,
  failDatabase,
  failFiles,
  fillInputs,
  focusInput,
  openKeyboard,
  openLongSurvey,
  openRossi,
  openSurvey,
  pressButton,
  scrollTo,
  searchCustomers,
  selectRadio,
  waitForDelay,
} = require("./steps");

const CONFIRMATION_LABEL = "Type DELETE to confirm";

const editCustomer = chainSteps(openRossi, pressButton("Edit customer"));
const openClearData = pressButton("Clear data");
const chooseOneCustomer = chainSteps(openClearData, selectRadio(/^One customer/));
const chooseOlder = (days) => chainSteps(openClearData, selectRadio(/^Older than/), fillInputs({ Days: days }));
const confirmOlder = chainSteps(chooseOlder("180"), fillInputs({ [CONFIRMATION_LABEL]: "DELETE" }));
const fillRequest = chainSteps(
  pressButton("Assistance"),
  fillInputs({ Subject: "Question about arches", Message: "How do I record an arch with two different side heights?" }),
);
const freezeTimers = ({ page }) => page.evaluate(() => (window.setTimeout = () => 0));

const GENERAL_SCENES = [
  { name: "home" },
  { name: "home-empty", query: "data=empty" },
  { name: "home-long", query: "data=long" },
  { name: "home-no-match", run: searchCustomers("Verdi") },
  { name: "customer-new", run: pressButton("New customer") },
  {
    name: "customer-errors",
    run: chainSteps(pressButton("New customer"), fillInputs({ "E-mail": "rossi@" }), pressButton("Next")),
  },
  { name: "customer-edit", run: editCustomer },
  { name: "customer-delete", run: chainSteps(editCustomer, pressButton("Delete")) },
  {
    name: "customer-delete-long",
    query: "data=long",
    run: chainSteps(pressButton(/Wohnungseigent/), pressButton("Edit customer"), pressButton("Delete")),
  },
  { name: "elements", run: openRossi },
  { name: "elements-draft", run: pressButton(/Casa Aurora/) },
  { name: "elements-long", query: "data=long", run: pressButton(/Wohnungseigent/) },
  { name: "survey", run: openSurvey },
  { name: "survey-end", run: chainSteps(openSurvey, scrollTo(/Roller shutters/)) },
  { name: "survey-long", query: "data=long", run: openLongSurvey },
  { name: "survey-empty", run: chainSteps(pressButton(/Studio De Luca/), pressButton(/^View survey/)) },
  { name: "survey-file-failed", run: chainSteps(openSurvey, failFiles, pressButton("Export file")) },
  { name: "survey-file-text", run: chainSteps(openSurvey, pressButton("Show file text")) },
  { name: "survey-no-mail", query: "mail=unavailable", run: chainSteps(openSurvey, pressButton("Share by e-mail")) },
  { name: "survey-shared", run: chainSteps(openSurvey, pressButton("Share by e-mail"), pressButton("Close")) },
  { name: "clear-start", run: openClearData },
  { name: "clear-no-data", query: "data=empty", run: openClearData },
  { name: "clear-choose", run: chooseOneCustomer },
  { name: "clear-search", run: chainSteps(chooseOneCustomer, searchCustomers("ro")) },
  {
    name: "clear-customer-long",
    query: "data=long",
    run: chainSteps(chooseOneCustomer, pressButton(/Wohnungseigent/)),
  },
  { name: "clear-older", run: chainSteps(chooseOlder("180"), blurInput) },
  { name: "clear-invalid-days", run: chooseOlder("1.5") },
  { name: "clear-days-keyboard", run: chainSteps(chooseOlder("180"), openKeyboard, waitForDelay(400)) },
  { name: "clear-no-match", run: chooseOlder("3650") },
  {
    name: "clear-everything-lowercase",
    run: chainSteps(openClearData, selectRadio(/^Everything/), fillInputs({ [CONFIRMATION_LABEL]: "delete" })),
  },
  {
    name: "clear-keyboard",
    run: chainSteps(confirmOlder, focusInput(CONFIRMATION_LABEL), openKeyboard, waitForDelay(400)),
  },
  {
    name: "clear-in-progress",
    run: chainSteps(confirmOlder, waitForDelay(400), freezeTimers, pressButton("Delete 2")),
  },
  { name: "clear-database-failed", run: chainSteps(confirmOlder, failDatabase, pressButton("Delete 2")) },
  { name: "clear-file-failed", run: chainSteps(confirmOlder, failFiles, pressButton("Delete 2")) },
  { name: "clear-done", run: chainSteps(confirmOlder, pressButton("Delete 2")) },
  { name: "info", run: pressButton("Info") },
  { name: "info-end", run: chainSteps(pressButton("Info"), scrollTo("Crash reports")) },
  { name: "assistance", run: fillRequest },
  {
    name: "assistance-errors",
    query: "data=empty&support=none",
    run: chainSteps(pressButton("Assistance"), pressButton("Send request")),
  },
  { name: "assistance-no-mail", query: "mail=unavailable", run: chainSteps(fillRequest, pressButton("Send request")) },
  { name: "recovery-database", query: "database=broken" },
  { name: "recovery-newer-schema", query: "database=newer" },
  { name: "recovery-error", run: chainSteps(failDatabase, openRossi), expectedProblem: /database or disk is full/ },
];

module.exports = { GENERAL_SCENES };
