import {findChapters} from './chapters';
import {linesOf} from './comment_lines';
import {markOf} from './marks';

export function wordRemarks({comments, titleLines}, sections) {
  const chapters = findChapters(titleLines, sections);
  return {
    remarks: comments.flatMap(comment =>
      linesOf(comment, chapters).map(({sectionId, heading, ...line}, at) => ({
        ...line,
        author: comment.author,
        sectionIds: sectionId ? [sectionId] : [],
        missing: heading ? [heading] : [],
        ...(at === 0 ? {mark: markOf(comment)} : {isRest: true}),
      })),
    ),
    chapters: chapters.filter(chapter => chapter.name),
  };
}
