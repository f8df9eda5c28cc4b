const {
  blur,
  chainSteps,
  failDatabase,
  failFiles,
  fill,
  focus,
  openKeyboard,
  openLongSurvey,
  openRossi,
  openSurvey,
  press,
  scrollTo,
  search,
  select,
  wait,
} = require("./steps");

const CONFIRMATION_LABEL = "Type DELETE to confirm";

const editCustomer = chainSteps(openRossi, press("Edit customer"));
const openClearData = press("Clear data");
const chooseOneCustomer = chainSteps(openClearData, select(/^One customer/));
const chooseOlder = (days) => chainSteps(openClearData, select(/^Older than/), fill({ Days: days }));
const confirmOlder = chainSteps(chooseOlder("180"), fill({ [CONFIRMATION_LABEL]: "DELETE" }));
const fillRequest = chainSteps(
  press("Assistance"),
  fill({ Subject: "Question about arches", Message: "How do I record an arch with two different side heights?" }),
);
const freezeTimers = ({ page }) => page.evaluate(() => (window.setTimeout = () => 0));

const GENERAL_SCENES = [
  { name: "home" },
  { name: "home-empty", query: "data=empty" },
  { name: "home-long", query: "data=long" },
  { name: "home-no-match", run: search("Verdi") },
  { name: "customer-new", run: press("New customer") },
  { name: "customer-errors", run: chainSteps(press("New customer"), fill({ "E-mail": "rossi@" }), press("Next")) },
  { name: "customer-edit", run: editCustomer },
  { name: "customer-delete", run: chainSteps(editCustomer, press("Delete")) },
  {
    name: "customer-delete-long",
    query: "data=long",
    run: chainSteps(press(/Wohnungseigent/), press("Edit customer"), press("Delete")),
  },
  { name: "elements", run: openRossi },
  { name: "elements-draft", run: press(/Casa Aurora/) },
  { name: "elements-long", query: "data=long", run: press(/Wohnungseigent/) },
  { name: "survey", run: openSurvey },
  { name: "survey-end", run: chainSteps(openSurvey, scrollTo(/Roller shutters/)) },
  { name: "survey-long", query: "data=long", run: openLongSurvey },
  { name: "survey-empty", run: chainSteps(press(/Studio De Luca/), press(/^View survey/)) },
  { name: "survey-file-failed", run: chainSteps(openSurvey, failFiles, press("Export file")) },
  { name: "survey-file-text", run: chainSteps(openSurvey, press("Show file text")) },
  { name: "survey-no-mail", query: "mail=unavailable", run: chainSteps(openSurvey, press("Share by e-mail")) },
  { name: "survey-shared", run: chainSteps(openSurvey, press("Share by e-mail"), press("Close")) },
  { name: "clear-start", run: openClearData },
  { name: "clear-no-data", query: "data=empty", run: openClearData },
  { name: "clear-choose", run: chooseOneCustomer },
  { name: "clear-search", run: chainSteps(chooseOneCustomer, search("ro")) },
  { name: "clear-customer-long", query: "data=long", run: chainSteps(chooseOneCustomer, press(/Wohnungseigent/)) },
  { name: "clear-older", run: chainSteps(chooseOlder("180"), blur) },
  { name: "clear-invalid-days", run: chooseOlder("1.5") },
  { name: "clear-days-keyboard", run: chainSteps(chooseOlder("180"), openKeyboard, wait(400)) },
  { name: "clear-no-match", run: chooseOlder("3650") },
  {
    name: "clear-everything-lowercase",
    run: chainSteps(openClearData, select(/^Everything/), fill({ [CONFIRMATION_LABEL]: "delete" })),
  },
  { name: "clear-keyboard", run: chainSteps(confirmOlder, focus(CONFIRMATION_LABEL), openKeyboard, wait(400)) },
  { name: "clear-in-progress", run: chainSteps(confirmOlder, wait(400), freezeTimers, press("Delete 2")) },
  { name: "clear-database-failed", run: chainSteps(confirmOlder, failDatabase, press("Delete 2")) },
  { name: "clear-file-failed", run: chainSteps(confirmOlder, failFiles, press("Delete 2")) },
  { name: "clear-done", run: chainSteps(confirmOlder, press("Delete 2")) },
  { name: "info", run: press("Info") },
  { name: "info-end", run: chainSteps(press("Info"), scrollTo("Crash reports")) },
  { name: "assistance", run: fillRequest },
  {
    name: "assistance-errors",
    query: "data=empty&support=none",
    run: chainSteps(press("Assistance"), press("Send request")),
  },
  { name: "assistance-no-mail", query: "mail=unavailable", run: chainSteps(fillRequest, press("Send request")) },
  { name: "recovery-database", query: "database=broken" },
  { name: "recovery-newer-schema", query: "database=newer" },
  { name: "recovery-error", run: chainSteps(failDatabase, openRossi), expectedProblem: /database or disk is full/ },
];

module.exports = { GENERAL_SCENES };
