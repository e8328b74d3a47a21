// The app loads the writers with `import()`, since they are seldom needed.
export { writeCalendar } from "./calendar";
export { fileStem } from "./fileName";
export { writePlacesKml, writePlanKml } from "./kml";
export { writePlacesMessage, writePlanMessage } from "./message";
export { writePrintedPage } from "./printedPage";
