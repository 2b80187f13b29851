import {isBare, readHeading} from './headings';
import {hasWords} from './lines';
import {findMentions, opensWith} from './mentions';
import {findLocation} from './pages';
import {splitPoints} from './points';
import {readTopic} from './topics';
import {wordsOf} from './vocabulary';

const ABOUT_PEOPLE = /\b(?:characters?|cast)\b/i;
const ENDS_MESSAGE = ['header', 'signOff', 'signature', 'coverNote'];
const NO_HEADING = {sectionId: null, isHeld: false};

// Reads blocks from the top down, and knows which heading is in force.
class Filing {
  entries = [];
  // The last section named tells apart chapters that share a number.
  lastId = null;
  // The heading in force. `isHeld`: it outranks a chapter that a line mentions.
  // `isEmpty`: no line is under it yet. `hasTopics`: topics divide it.
  run = null;
  // A page number that stood alone, for the lines right under it.
  page = '';
  hasRead = false;

  constructor(finder, sectionId) {
    this.finder = finder;
    // The writer's choice of section holds as a heading does, through topics too.
    const isHeld = sectionId !== null;
    this.run = {sectionId, isHeld, isEmpty: isHeld, hasTopics: isHeld};
    this.lastId = sectionId;
  }

  idOf = name => this.finder.one(name, this.lastId)?.id ?? null;

  add(entry) {
    this.entries.push({sectionId: this.run.sectionId, ...entry});
  }

  startRun(heading, {level, isMessage}) {
    const sectionId = heading.isSeveral ? null : this.idOf(heading.name);
    // A chat moves on without saying so.
    const isHeld = !heading.isSeveral && (isBare(heading) || !isMessage);
    this.run = {sectionId, isHeld, level, isEmpty: isBare(heading)};
    this.lastId = sectionId ?? this.lastId;
  }

  // A topic right under a chapter divides the chapter, as do those after it.
  turnTo(topic, {text, level}) {
    const {run} = this;
    const isWithin =
      run.isEmpty || level > run.level || (run.hasTopics && !topic.isGeneral);
    if (isWithin && !(level <= run.level)) {
      run.hasTopics ||= !topic.isGeneral;
    } else if (run.isHeld || !topic.isLabel) {
      const isAboutPeople = !topic.isLabel && ABOUT_PEOPLE.test(text);
      this.run = {...NO_HEADING, isAboutPeople};
    }
  }

  // Where a point goes that is no heading itself.
  sectionOf(text, {ownName, comment = ''}) {
    const {finder, run} = this;
    const firstIn = words =>
      findMentions(words, finder).find(
        ({kind, name}) => kind === 'chapter' || this.idOf(name),
      );
    const mention = firstIn(text);
    if (ownName || (mention && opensWith(text, mention))) {
      return this.idOf(ownName || mention.name);
    }
    const named = !run.isHeld && (mention ?? firstIn(comment));
    return named ? this.idOf(named.name) : run.sectionId;
  }

  addPoints(block, firstHeading) {
    splitPoints(block, this.finder).forEach((text, index) => {
      const heading =
        index === 0 ? firstHeading : readHeading(text, this.finder);
      // Within a paragraph, a name by itself is prose: "The best? Chapter 7."
      const sets = heading?.form === 'note' && !heading.isTitle;
      if (sets) {
        this.startRun(heading, block);
      }
      this.add({
        text,
        goesOn: index > 0 || undefined,
        comment: block.comment,
        location: block.location || findLocation(text) || this.page,
        sectionId: sets
          ? this.idOf(heading.name)
          : this.sectionOf(
              text,
              index === 0 ? block : {comment: block.comment},
            ),
      });
    });
    this.run.isEmpty = false;
  }

  // A title is a heading only by itself, and not in a list of characters.
  headingOf({heading}) {
    const isPerson =
      this.run.isAboutPeople &&
      heading &&
      !/\d/.test(heading.name) &&
      findMentions(heading.name, this.finder).length === 0;
    return isPerson ? null : heading;
  }

  read(block, above, below) {
    const {text, aside} = block;
    if (block.afterGap || block.heading) {
      this.page = '';
    }
    if (aside) {
      const endsRun = ENDS_MESSAGE.includes(aside) && this.hasRead;
      this.add({text, aside, afterGap: block.afterGap});
      this.run = endsRun ? {...NO_HEADING} : this.run;
      return;
    }
    this.hasRead = true;
    if (block.table) {
      this.readTableRow(block);
      return;
    }
    const heading = this.headingOf(block);
    if (isBare(heading)) {
      this.startRun(heading, block);
      this.add({text, heading});
      return;
    }
    const page = !block.comment && findLocation(text);
    if (
      page &&
      !hasWords(text.replace(page, '')) &&
      below?.afterGap === false
    ) {
      this.page = page;
      this.add({text, aside: 'heading'});
      return;
    }
    const isNote = (heading && !heading.isTitle) || block.comment;
    const topic = !isNote && readTopic(block, above, below);
    if (topic) {
      this.turnTo(topic, block);
    }
    if (topic?.isBare) {
      this.add({text, aside: 'heading'});
      return;
    }
    // "The Storm: too long" files itself. "Anna: flat" is about Anna.
    const isTitled = heading?.isTitle && wordsOf(heading.name).length > 1;
    this.addPoints(
      isTitled ? {...block, ownName: heading.name} : block,
      heading,
    );
  }

  readTableRow({text, comment, table: {name, location, label}}) {
    const outer = this.run;
    if (name) {
      this.startRun({name, form: 'note'}, {});
    }
    const isShown = name && this.run.sectionId !== null;
    if (label && isShown) {
      this.add({text: label, heading: {name, form: 'name'}});
    }
    const summary = [!isShown && label, text].filter(Boolean).join(' – ');
    this.addPoints({text: summary, comment, location});
    this.run = outer;
  }
}

// Entries in the order of the paste, each with its `text` and `sectionId`: a
// section's `heading`, a piece with the reason to set it `aside`, or a line.
export function fileBlocks(blocks, finder, sectionId) {
  const filing = new Filing(finder, sectionId);
  const content = blocks.filter(block => !block.aside);
  let index = 0;
  for (const block of blocks) {
    filing.read(block, content[index - 1], content[index + 1]);
    index += block.aside ? 0 : 1;
  }
  return filing.entries;
}
