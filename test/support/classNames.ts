/** 28 names in Latin, Cyrillic, Greek, Arabic and Devanagari script. */
export const CLASS_NAMES = `Ava Thompson
Nguyễn Thị Minh Khai
Мария Иванова
محمد الأحمد
Li
Maximiliana Wolfeschlegelstein-Hausenbergdorf
Łukasz Wójcik
Αθηνά Παπαδάκη
आरव शर्मा
Martin King, Jr.
Siobhán O'Connor
Zoë Müller
José Álvarez
Chidi Okafor
Hana Sato
Noah Levi
Emma Dubois
Mateo Rossi
Freya Sørensen
Omar Haddad
Lucy Park
Ethan Brooks
Amara Diallo
Işıl Yılmaz
Theo Walker
Nina Kovač
Sam Patel
Grace Kim`.split('\n');
