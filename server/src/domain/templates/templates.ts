import { campusOrientation } from "./campus-orientation.js";
import { cityWalk } from "./city-walk.js";
import { kidsParty } from "./kids-party.js";
import { officeOffsite } from "./office-offsite.js";
import type { Template } from "./template.js";
import { wedding } from "./wedding.js";

export const TEMPLATES: Template[] = [
  officeOffsite,
  cityWalk,
  campusOrientation,
  kidsParty,
  wedding,
];
