// Common topics of feedback, each with English words that call for it. Words are
// matched by their stems, and "a_b" is two words in a row. The words before the
// slash are other names for the topic, and count for more than those after it.
export const CUE_WORDS = {
  pacing: `pace paced tempo momentum slow drags / rushed hurried fast quick
    quickly speed sluggish plodding sags boring bored tedious restless skim
    skimmed lull stalls meanders lingers brisk breakneck crawl slog padding
    compress compression stretch stretched elapsed abrupt trim tighten
    too_long time_jump time_passes to_get_going`,
  plot: `storyline plotting / story_line subplot twist plot_hole coincidence
    contrived convenient implausible plausible reveal revelation foreshadow
    setup clue herring event happens incident far_fetched deus premise
    saw_it_coming guessed surprise unexpected turn`,
  character: `characterization characterisation protagonist motivation / arc
    hero heroine villain antagonist motive backstory likable likeable unlikable
    sympathetic dimensional flat cardboard caricature personality agency passive
    flaw growth develop fleshed archetype rounded cast person why_would`,
  dialogue: `dialog conversation speech banter / talk speak spoken say said
    stilted wooden exchange monologue accent dialect argument sound_alike`,
  ending: `end conclusion resolution finale closure / epilogue final conclude
    resolve unresolved climax denouement payoff earned unearned satisfying
    unsatisfying wrap abrupt closing last_line last_page last_paragraph
    last_sentence last_scene last_chapter loose_end cliffhanger tied`,
  opening: `beginning start hook / begin prologue intro introduction first_line
    first_page first_paragraph first_sentence first_chapter outset`,
  prose: `language style wording writing / sentence word phrase phrasing diction
    vocabulary syntax adverb adjective purple overwritten flowery clunky awkward
    wordy verbose lyrical poetic elegant gorgeous rhythm repetitive repetition
    metaphor simile figurative idiom allusion literary_device imagery image`,
  voice: `pov viewpoint perspective narrator point_of_view / narration tone
    first_person third_person second_person omniscient head_hopping tense
    unreliable distance vantage lens`,
  setting: `worldbuilding world description atmosphere / place location
    landscape sensory senses smell sound sight taste texture detail describe
    descriptive vivid immersive picture visualize grounded town city room
    weather magic_system lore`,
  emotion: `feelings interiority / emotional moving moved cried tears grief
    heartbreaking touching poignant sentimental melodramatic inner interior
    internal introspection exteriority thoughts empathy sad cold`,
  clarity: `confusing unclear coherence understandability / confused confusion
    clear coherent incoherent understand follow lost vague ambiguous muddled
    disjointed logic logical nonsensical cohesive unified explain make_sense
    no_sense who_is lost_track reread`,
  structure: `organization form / structural order reorder flashback chronology
    chronological linear nonlinear format transition frame section sequence
    vignette fragment`,
  tension: `suspense stakes conflict / danger threat urgency gripping gripped
    thrilling dread scary risk obstacle page_turner hooked edge`,
  exposition: `telling showing summary infodump / tell told show shown summarize
    scene dramatize info_dump dump expository lecture backstory recap`,
  theme: `message meaning subtext / thematic symbol symbolism motif moral
    preachy didactic allegory subtle subtlety surface layer depth deeper implied
    unsaid explicit spelled rhetorical heavy_handed the_nose`,
  originality: `cliche original trope / unoriginal predictable generic derivative
    stereotype familiar fresh unique inventive innovative creative conventional
    formulaic trite hackneyed stale tired overused stock seen_before`,
  continuity: `consistency timeline inconsistent / consistent contradicts
    contradiction earlier anachronism accuracy inaccurate research factual`,
  typos: `typo grammar spelling punctuation proofreading / comma apostrophe
    misspelled spelt splice semicolon hyphen capitalize grammatical copyedit
    missing_word`,
  humor: `humour comedy funny / joke laugh hilarious witty comic gag lol haha`,
  romance: `relationship chemistry / romantic kiss couple attraction friendship
    love_interest love_story in_love`,
};
