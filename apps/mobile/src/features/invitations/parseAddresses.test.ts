import { parseAddresses } from "./parseAddresses";

test.each([
  "ana@x.com, ben@y.com",
  "ana@x.com ben@y.com",
  "ana@x.com\r\nben@y.com\r\n",
  "Ana <ana@x.com>, ben@y.com; ",
  '"Silva, Ana" <ana@x.com>, "Ben" <ben@y.com>',
  "Silva, Ana <ana@x.com>; Okafor, Ben <ben@y.com>",
  "Dr. Ana Silva <ANA@X.com>,Ben<ben@y.com>",
  "Ana Silva\tana@x.com\nBen Okafor\tben@y.com",
  "ana@x.com <mailto:ana@x.com>; 'ben@y.com'",
  "ana@x.com and ben@y.com.",
  "\u200bana＠x.com，\u00a0ben@y.com",
  "ana@x.com, Ana@x.com, ben@y.com",
])("reads both addresses of %j", (text) => {
  expect(parseAddresses(text)).toEqual({ emails: ["ana@x.com", "ben@y.com"], invalidEntries: [] });
});

test("keeps an apostrophe and a tag", () => {
  expect(parseAddresses("o’brien+work@x.co.uk").emails).toEqual(["o'brien+work@x.co.uk"]);
});

test.each([
  ["ana, ben@y.com", "ana"],
  ["ana@x, ben@y.com", "ana@x"],
  ["ana@@x.com ben@y.com", "ana@@x.com"],
  ["ana.x.com ben@y.com", "ana.x.com"],
  ["ana. silva@x.com, ben@y.com", "ana. silva@x.com"],
  ["Ana Silva\nben@y.com", "Ana Silva"],
])("reports the invalid entry of %j", (text, entry) => {
  expect(parseAddresses(text)).toEqual({ emails: ["ben@y.com"], invalidEntries: [entry] });
});
