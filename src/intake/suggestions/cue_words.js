// Common topics of feedback, each with English words that call for it. Words are
// matched by their stems, and "a_b" is a phrase. Those before the first slash
// all but name the topic, and those after the second only hint at it.
export const CUE_WORDS = {
  pacing: `pace tempo momentum slow drags rushed sluggish / hurried fast rapid
    speed accelerate plodding sags boring tedious restless skim lull stalls
    meanders lingers brisk breakneck gallop crawl slog padding filler compress
    condense elapsed trim tighten shorten too_long drawn_out picks_up get_going
    nothing_happens / quick quickly slowly skip wander dwell stretch span leap
    jump cut time years months weeks decades forever middle`,
  plot: `storyline subplot twist plot_hole / coincidence contrived convenient
    implausible plausible reveal revelation reversal foreshadow telegraphed clue
    red_herring premise complication surprise unexpected foresee guessed far_fetched
    of_nowhere from_nowhere it_coming why_don why_doesn why_didn / turn discovery setup
    event happens incident expect shock arbitrary random sudden why_not`,
  character: `characterization characterisation protagonist motivation / arc
    hero heroine villain antagonist motive backstory likable likeable
    sympathetic dimensional cardboard caricature personality trait agency
    passive flaw transformation underdeveloped fleshed archetype stereotype
    rounded sidekick would_never real_person real_people / flat growth change
    develop cast secondary minor prop foil desire choice behave he_wants
    she_wants`,
  dialogue: `dialog conversation speech banter / spoken stilted wooden monologue
    accent dialect slang bicker sound_alike / talk speak say said stiff exchange
    argument sound_like`,
  ending: `end conclusion resolution finale closure / epilogue conclude resolve
    unresolved climax denouement payoff earned unearned satisfying unsatisfying
    abrupt tacked sequel trails_off last_line last_page last_paragraph
    final_paragraph / final last finish stop wrap closing lands neat tidy tied
    bow`,
  opening: `beginning start hook / prologue intro introduction outset first_line
    first_page first_paragraph first_sentence first_chapter / begin opens`,
  prose: `language style wording writing metaphor imagery / sentence phrase
    diction vocabulary syntax adverb adjective verb purple overwritten flowery
    ornate clunky awkward wordy verbose lyrical poetic elegant gorgeous rhythm
    repetitive repetition simile figurative idiom allusion alliteration
    personification literary / word line beautiful comparison device image
    sophisticated`,
  voice: `pov viewpoint perspective narrator point_of_view / narration tone
    omniscient unreliable vantage inhabit diversity unlikable unlikeable
    first_person third_person second_person close_third head_hopping / view
    distance lens outlook diverse authentic convincing side`,
  setting: `worldbuilding world description atmosphere sensory / landscape
    environment surroundings senses smell scent texture tactile describe vivid
    evoke immersive visual magic lore look_like / place location sound sight
    taste touch detail picture imagine grounded concrete physical believable
    town city room house weather period era map`,
  emotion: `feelings interiority / moved cried tears grief sorrow heartbreaking
    poignant sentimental melodramatic interior internal introspection exterior
    exteriority psychological empathy sad / moving heart joy anger inner inside
    external outer outward action reaction thoughts thinking mind head cold`,
  clarity: `confusing unclear coherence understandability / coherent incoherent
    understand lost baffled puzzled vague ambiguous muddled disjointed
    disconnected logic nonsensical cohesive unified reread huh who_is which_one
    lost_track add_up holds_together hang_together / clear follow unity whole
    thread explain explanation twice sense not_sure`,
  structure: `form format / reorder flashback chronology chronological linear
    nonlinear timeline transition vignette fragment epistolary experimental
    conventional unconventional gimmick / order organized frame section sequence
    shape traditional standard straightforward`,
  tension: `suspense stakes conflict / threat urgency gripping thrilling dread
    scary obstacle cliffhanger page_turner too_easy too_easily / danger worried
    risk fail`,
  exposition: `telling summary infodump / summarize dramatize dump expository
    lecture backstory recap recount synopsis real_time / tell told show shown
    scene background report relay`,
  theme: `message idea / thematic moral lesson insight takeaway concept
    philosophical profound banal motif preachy didactic meaning / notion subject
    topic question purpose universal explore`,
  subtext: `symbolism rhetorical / symbol allegory subtle subtlety underlying
    meaning imply implicit implication infer unsaid unspoken explicit irony
    nuance spelled_out heavy_handed the_nose between_the_lines / surface beneath
    underneath layer level depth deeper hint interpret literal obvious`,
  originality: `cliche trope unoriginal / predictable generic derivative
    stereotype familiar fresh unique inventive innovative formulaic trite
    hackneyed stale overused / new unusual creative tired worn stock`,
  continuity: `consistency inconsistent / timeline contradicts contradiction
    anachronism accuracy inaccurate factual / earlier research`,
  typos: `grammar spelling punctuation proofreading / comma apostrophe
    misspelled splice semicolon hyphen capitalize grammatical copyedit run_on
    full_stop / edit tense error missing repeated`,
  humor: `humour comedy funny / joke laugh hilarious witty comic gag lol haha`,
  romance: `relationship chemistry love_story love_interest / romantic kiss
    lover flirt attraction triangle in_love / couple spark marriage`,
};

// Their stems mean something else: "feels rushed" is not about feelings.
export const UNSTEMMED_WORDS = `feelings setting meaning opening writing telling
  moving moved thoughts senses spelling wording generic personality`.split(
  /\s+/,
);
