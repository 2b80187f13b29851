const LONGEST = 60;
const CLOCK = /\b\d{1,2}:\d\d/;
const CALENDAR_WORD =
  /^(?:[ap]m?|m|at|on|ago|st|nd|rd|th|today|yesterday|(?:day|hour|minute)s?|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sept?|nov|dec)(?:ember)?|oct(?:ober)?)$/i;

export const hasClockTime = text => CLOCK.test(text);

// A time of day, perhaps with its date, and nothing else.
export const isTimestamp = text =>
  text.length <= LONGEST &&
  hasClockTime(text) &&
  (text.match(/\p{L}+/gu) ?? []).every(word => CALENDAR_WORD.test(word));
