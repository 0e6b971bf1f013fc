import { splitWords } from '../../catalog/searchWords';

/** Common column names. None of them is also a common given name. */
const LABELS_BY_KIND = {
  name: `name, names, full name, student name, student's name, pupil name, child name, child's name,
    participant name, attendee name, guest name, employee name, recipient name, name of student,
    nombre, nombres, nombre completo, nom, noms, nom complet, nome, nome completo, naam, namen, navn,
    namn, imię i nazwisko, họ tên, họ và tên, ad soyad, имя, фио, ім'я, όνομα, ονοματεπώνυμο, اسم,
    الاسم, اسم الطالب, שם, नाम`,
  person: `student, students, pupil, pupils, child, children, participant, participants, attendee,
    attendees, guest, guests, employee, recipient, recipients, member, members, player, players,
    winner, winners, volunteer, volunteers, customer, customers, contact,
    alumno, alumnos, élève, élèves, schüler`,
  firstName: 'first name, first, given name, forename, vorname, prénom, voornaam, imię',
  middleName: 'middle name, middle names, middle, middle initial',
  lastName: `last name, last, surname, family name, nachname, apellido, apellidos, nom de famille,
    cognome, sobrenome, achternaam, nazwisko, фамилия`,
  organization: 'organization, organisation, company, company name, employer, school, firma',
  role: 'role, job title, position',
  class: 'class, form, homeroom, group, klasse, classe, clase, класс',
  other: `id, no, number, email, email address, phone, address, city, country, date, year, age, grade,
    score, title, award, prize, course, subject, teacher, team, department, room, table, seat, notes`,
};

type ColumnKind = keyof typeof LABELS_BY_KIND;

const KINDS_BY_KEY = new Map(
  (Object.keys(LABELS_BY_KIND) as ColumnKind[]).flatMap((kind) =>
    LABELS_BY_KIND[kind].split(',').map((label) => [getLabelKey(label), kind] as const),
  ),
);

/** Ignores case, accents, spaces and punctuation, so `First_Name` equals `{{first name}}`. */
export function getLabelKey(label: string): string {
  return splitWords(label.replace(/[:*()[\]{}<>«»]/g, ' ')).join('');
}

/** Returns null when `label` is not a known column name. */
export function getColumnKind(label: string): ColumnKind | null {
  return KINDS_BY_KEY.get(getLabelKey(label)) ?? null;
}

/** True for a label such as "Name", "Students" or "Dog's name". */
export function isNameLabel(label: string): boolean {
  const kind = getColumnKind(label);
  if (kind === null) return /[ _]names?\W*$/i.test(label);
  return ['name', 'person', 'firstName', 'lastName'].includes(kind);
}
