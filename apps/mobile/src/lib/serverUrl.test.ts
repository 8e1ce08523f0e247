import { parseServerUrl } from "./serverUrl";

test.each([
  ["work.example.com", "https://work.example.com"],
  ["  Work.Example.com/ ", "https://work.example.com"],
  ["HTTPS://work.example.com:443", "https://work.example.com"],
  ["http://192.0.2.7:8000/", "http://192.0.2.7:8000"],
  ["work.example.com:8443", "https://work.example.com:8443"],
  ["https://work.example.com/s/1234?task=5", "https://work.example.com"],
])("%j is the server %s", (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test.each(["", "my server", "ftp://work.example.com"])("%j is not a server address", (text) => {
  expect(parseServerUrl(text)).toBeUndefined();
});
