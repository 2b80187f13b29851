import pickBy from 'lodash/pickBy';
import {isItemOf} from './blocks';
import {isHeading, readLabel} from './headings';
import {findMentions} from './mentions';
import {findLocation} from './pages';
import {splitPoints} from './points';
import {GROUP_KINDS} from './section_keys';
import {opensWithLabel, readTopic} from './topics';

const ABOUT_PEOPLE = /\b(?:characters?|cast)\b/i;
// Neighboring rows with one of these reasons come back together.
const ENDS_MESSAGE = ['header', 'signOff', 'signature'];
const WHOLE_PIECES = [...ENDS_MESSAGE, 'quoted'];

// Reads blocks from the top down, and knows what each stands under.
class Reading {
  remarks = [];
  // The blocks in force. The remark of each stays until a note has its words.
  heading = null;
  label = null;
  subject = null;
  part = '';
  isAboutPeople = false;

  constructor(finder, hasGaps) {
    Object.assign(this, {finder, hasGaps});
  }

  add({author, comment}, summary, fields) {
    this.remarks.push({summary, author, comment, ...fields});
    return this.remarks.at(-1);
  }

  // Whether a block is in the paragraph that `lead` opens or introduces. Where no
  // blank lines part the paragraphs, each line is one.
  isUnder(lead, block, above) {
    const isNext = above.text === lead.text && (lead.isBare || lead.isMarked);
    const goesOn = !lead.isItem && (this.hasGaps || block.author);
    const isInParagraph = !block.afterGap && (goesOn || isItemOf(lead, block));
    return block.turn === lead.turn && (isNext || isInParagraph);
  }

  // A chapter's number may come again in each part.
  withPart(about) {
    const mentions = findMentions(about, this.finder);
    const group = mentions.find(({kind}) => GROUP_KINDS.includes(kind));
    this.part = group?.name ?? this.part;
    const inPart = `${this.part}, ${mentions[0]?.name}`;
    return !group && this.part && this.finder.all(inPart).length > 0
      ? `${this.part}, ${about}`
      : about;
  }

  setAside({text, aside, afterGap}, above) {
    if (WHOLE_PIECES.includes(aside) && above?.aside === aside) {
      this.remarks.at(-1).summary += (afterGap ? '\n\n' : '\n') + text;
    } else {
      this.add({}, text, {aside});
    }
    this.heading = ENDS_MESSAGE.includes(aside) ? null : this.heading;
  }

  startHeading(block, below) {
    const {part} = this;
    const about = this.withPart(block.place.about);
    const isPart = this.part !== part && below && isHeading(below);
    const remark = this.add(block, block.text, {
      about,
      aside: isPart && 'heading',
    });
    this.heading = {...block, ...block.place, about, remark};
    this.label = this.subject = null;
    this.isAboutPeople = false;
  }

  // A topic right under a chapter divides the chapter, as do those after it.
  turnTo({isGeneral}, {level, turn}) {
    const {heading} = this;
    if (!heading || heading.turn !== turn) {
      return;
    }
    const isWithin =
      level && heading.level
        ? level > heading.level
        : !heading.hasNotes || (heading.hasTopics && !isGeneral);
    this.heading = isWithin ? {hasTopics: !isGeneral, ...heading} : null;
  }

  aboutOf({comment}) {
    const {label, heading} = this;
    if (label) {
      return label.about;
    }
    if (!heading) {
      return (
        comment && findMentions(comment, this.finder).length === 1 && comment
      );
    }
    heading.hasNotes = true;
    heading.remark.isCarried = heading.form === 'name';
    heading.remark.aside = heading.form === 'worded' && 'heading';
    return heading.about;
  }

  addPoints(block) {
    const {subject} = this;
    const hasOwn = block.place || block.comment || opensWithLabel(block.text);
    let prefix = '';
    if (subject?.isSubject && !hasOwn) {
      prefix = `${subject.text.replace(/:$/, '')}: `;
      subject.remark.isCarried = true;
    }
    splitPoints(block, this.finder).forEach((point, index) => {
      const place = index === 0 ? block.place : readLabel(point, this.finder);
      if (place) {
        this.startLabel(block, this.withPart(place.about));
      }
      const summary = index === 0 ? prefix + point : point;
      const location = findLocation(summary);
      this.add(block, summary, {about: this.aboutOf(block), location});
    });
  }

  // A label on another chapter ends the heading, unless it is only one item or
  // one speaker's.
  startLabel(block, about) {
    const {heading, finder} = this;
    const nameIn = text => findMentions(text, finder)[0]?.name ?? text;
    const isSame = heading && nameIn(heading.about) === nameIn(about);
    const isPassing = block.isItem || block.turn !== heading?.turn;
    this.label = isSame ? null : {...block, about};
    this.heading = isSame || isPassing ? heading : null;
  }

  read(block, above, below) {
    const {heading, label, subject} = this;
    const isOver = heading?.author && heading.turn !== block.turn;
    this.heading = isOver ? null : heading;
    this.label = label && this.isUnder(label, block, above) ? label : null;
    const isListed = block.isItem || above?.text === subject?.text;
    this.subject =
      subject && isListed && this.isUnder(subject, block, above)
        ? subject
        : null;
    // A title is no heading in a list of characters.
    if (block.place?.isTitle && this.isAboutPeople) {
      block.place = null;
    }
    if (isHeading(block)) {
      this.startHeading(block, below);
      return;
    }
    const topic =
      !block.place && !block.comment && readTopic(block, above, below);
    if (topic && !topic.isPage) {
      this.turnTo(topic, block);
    }
    if (topic?.isBare) {
      const remark = this.add(block, block.text, {aside: 'heading'});
      this.subject = {...block, ...topic, remark};
      this.isAboutPeople ||= ABOUT_PEOPLE.test(block.text);
    } else {
      this.addPoints(block);
    }
  }
}

// The remarks of these blocks, each with the heading or label that it is `about`.
export function toRemarks(blocks, finder) {
  const said = blocks.filter(block => !block.aside);
  const reading = new Reading(
    finder,
    said.slice(1).some(block => block.afterGap),
  );
  blocks.forEach((block, at) => {
    if (block.aside) {
      reading.setAside(block, blocks[at - 1]);
    } else {
      reading.read(block, blocks[at - 1], blocks[at + 1]);
    }
  });
  return reading.remarks
    .filter(remark => !remark.isCarried)
    .map(remark => pickBy(remark));
}
