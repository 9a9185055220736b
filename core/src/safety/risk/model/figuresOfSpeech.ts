/**
 * Everyday phrases built from alarming words, written like the families in mindConcepts.ts. Their
 * words join no family, but unlike those in rules/harmless.ts they are still read.
 */
export const FIGURES_OF_SPEECH = `heart_to_heart by_heart change_of_heart heart_goes_out
  heart_is_not_in_it hearts_not_in_it heart_is_broken broken_heart breaks_my_heart broke_my_heart
  heavy_heart heart_out in_my_heart_i heart_of_hearts heart_set_on take_to_heart heart_sinks
  heart_is_full heart_in_my_mouth bottom_of_my_heart heart_and_soul close_to_my_chest
  chest_of_drawers chest_freezer chest_day deep_breath box_breathing belly_breathing breathing_space
  breathing_room breath_of_fresh under_my_breath hold_your_breath fresh_air bad_breath bad_blood
  flesh_and_blood blood_boil blood_sweat sweating_blood blood_test blood_work blood_orange
  bloody_hell black_and_white black_friday black_tea red_flag red_wine red_velvet red_meat
  gut_feeling gut_instinct trust_my_gut not_stomach butterflies_in weak_willed weak_moment
  pain_in_my_ass pain_in_my_arse stroke_of_luck stroke_of_genius wrong_side_of_the_bed
  lump_in_my_throat bitter_pill cut_out cut_back cut_down cut_corners cut_it_fine cut_ties
  cut_contact cut_carbs cut_calories cut_my_hair hair_cut cut_my_hours cut_short cut_to_the
  short_cut burn_off burn_it_off burn_calories burn_fat burn_bridges burnt_out burn_out from_scratch
  beat_myself_up kicking_myself hit_a_wall hit_rock_bottom hit_home hit_the_gym hit_me_that
  hit_me_how hang_out hang_of hang_in_there hang_up hang_the_washing jump_the_gun
  jump_to_conclusions jump_in_the_shower bite_the_bullet bit_the_bullet cross_that_bridge on_track
  off_track on_edge learn_the_ropes skipping_rope death_of_me my_dead_body death_warmed
  bored_to_death scared_to_death sick_to_death worried_to_death drop_dead dead_end die_hard die_down
  kill_time killing_it killed_it end_of_the_world end_of_the_day safe_food living_room social_life
  love_life real_life`;
