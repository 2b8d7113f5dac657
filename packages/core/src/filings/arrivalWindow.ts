import { addCalendarDays, getJakartaDate, type IsoDate } from "../time/calendar";

export const MAX_DAYS_BEFORE_ARRIVAL = 3;
const MAX_REGISTRATION_DAYS_AFTER_ARRIVAL = 60;

/** The arrival dates that can be submitted; both bounds are inclusive. */
export interface ArrivalWindow {
  minDate: IsoDate;
  maxDate: IsoDate;
}

export function getDeclarationWindow(currentDate: IsoDate): ArrivalWindow {
  return { minDate: currentDate, maxDate: addCalendarDays(currentDate, MAX_DAYS_BEFORE_ARRIVAL) };
}

export function getRegistrationWindow(currentDate: IsoDate): ArrivalWindow {
  return {
    ...getDeclarationWindow(currentDate),
    minDate: addCalendarDays(currentDate, -MAX_REGISTRATION_DAYS_AFTER_ARRIVAL),
  };
}

/** True while neither a declaration nor a registration can be submitted for `arrivalDate` yet. */
export function isArrivalTooFar(arrivalDate: IsoDate): boolean {
  return arrivalDate > getDeclarationWindow(getJakartaDate()).maxDate;
}
