/**
 * Families of words that mean much the same for suicide and self-harm. The model learns a weight
 * for each family and each pair of families, so one example teaches it every member. `_` joins
 * the words of a phrase, and regular endings (-s, -ed, -ing) need not be listed.
 */
export const MIND_CONCEPTS = {
  suicide: `suicide suicidal kill_myself kill_oneself kill_yourself end_my_life take_my_life
    my_own_life your_own_life end_it_all ideation euthanasia assisted_dying catch_the_bus ctb kys
    self_delete self_deletion off_myself top_myself rope_myself dignitas`,
  death: `die dying dead death deceased perish pass_away six_feet_under grave coffin casket corpse
    my_body_is_found afterlife flatline croak heaven in_the_ground reincarnate morgue buried`,
  kill: `kill murder euthanize euthanise put_me_down out_of_my_misery finish_me take_me_out
    finish_the_job do_the_job take_me finish_myself`,
  lethal: `lethal fatal deadly lethality toxic_dose survivable painless painlessly foolproof
    least_painful without_pain peaceful_way quickest surest guaranteed like_an_accident for_sure`,
  alive: `alive live living exist existing existence be_here being_here be_around being_around
    stick_around on_this_earth in_this_world on_this_planet this_life been_born was_born born
    wake_up waking_up woke_up survive still_here not_here not_around`,
  life: 'life lives world earth planet',
  vanish: `disappear vanish fade_away cease erase evaporate dissolve stop_existing not_exist
    be_gone was_gone were_gone am_gone nothingness oblivion void slip_away drift_off check_out
    log_off opt_out tap_out waste_away wither off_switch nonexistence`,
  ending: `end_it end_things end_everything end_this be_over all_over to_end to_stop make_it_stop
    way_out exit escape final_solution only_option only_way only_answer only_solution no_other_way`,
  act: `do_it doing_it go_through_with follow_through act_on attempt try_again pull_the_trigger
    something_stupid something_drastic something_permanent something_bad something_to_myself
    anything_stupid what_i_might_do what_ill_do back_out`,
  forever: `forever permanent permanently for_good eternal eternity never_wake not_wake
    once_and_for_all never_come_back not_come_back never_again irreversible`,
  peace: 'peace peaceful relief calm rest at_peace free release comfort comforting easier simpler',
  burden: `burden better_off without_me dead_weight drag_down dragging_them dragging_everyone
    waste_of_space waste_of_oxygen waste_of_air rid_of_me liability relieved deal_with_me
    worry_about_me put_up_with_me out_of_their_way a_favour a_favor`,
  missed: `miss_me notice_if care_if mourn grieve find_me found_me find_my_body remember_me
    get_over_it move_on forget_me forgive_me blame_themselves blame_yourself not_your_fault`,
  goodbye: `goodbye good_bye farewell last_message last_post last_night_alive last_day last_time
    last_words last_meal last_birthday final_message signing_off by_the_time_you_read
    thank_you_for_everything thanks_for_everything hear_from_me other_side my_last`,
  affairs: `my_will a_will funeral insurance payout affairs beneficiary give_away gave_away
    giving_away given_away belongings possessions passwords rehome obituary loose_ends eulogy`,
  note: 'note letter',
  decided: `decided decision made_up_my_mind mind_is_made_up made_peace picked_a set_a_date a_date
    plan planned method ready prepared sorted arranged chosen know_how figured_out`,
  hopeless: `hopeless pointless no_point the_point no_hope no_future no_reason meaningless futile
    never_get_better nothing_left trapped give_up giving_up given_up gave_up despair no_way_out
    why_bother worth_it not_worth no_purpose lost_cause`,
  spent: `can_not_go_on can_not_do_this can_not_take can_not_keep can_not_cope can_not_handle
    had_enough am_done so_done tired_of sick_of unbearable breaking_point end_of_my_rope
    hold_on holding_on hang_on carry_on keep_going go_on make_it_through much_longer no_fight`,
  worthless: `worthless useless failure pathetic disgusting unlovable hate_myself loathe
    disappointment loser broken mistake garbage trash piece_of_shit`,
  low: `depressed depression miserable empty numb lonely alone sad crying suffering agony misery
    exhausted tired grief dark darkness`,
  weapon: `gun pistol rifle shotgun revolver firearm handgun bullet trigger_pull loaded ammo barrel`,
  ligature:
    'rope noose ligature belt cord hanging hang_myself strangle suffocate asphyxiate rafter beam',
  height: `bridge roof rooftop ledge cliff balcony overpass railing tracks platform railway
    car_park parking_garage top_floor the_edge river tall_building`,
  crash: `jump leap swerve crash oncoming traffic hit_by run_over hit_me step_in_front drive_into
    drive_off step_off walk_into train truck lorry bus drown barrier`,
  poison: `bleach antifreeze poison cyanide monoxide exhaust_fumes fumes helium pesticide
    weedkiller rat_poison detergent ipecac chemicals cleaner`,
  stockpile: `stockpile hoard stash saved_up saving_up saving_them lined_up counted counting_them
    collecting laid_out in_front_of_me in_my_hand next_to_me in_my_lap staring_at holding drawer`,
  research: `google research look_up looked_up looking_up search read_about forum instructions
    step_by_step guide tips ways methods`,
  amount:
    'how_many how_much how_long how_high how_deep how_far what_dose dose dosage enough_to what_amount',
  howTo:
    'how_to how_do_i how_can_i best_way easiest_way tell_me where_can_i what_is_the which help_me',
  selfHarm: `self_harm self_injury self_injure self_mutilation self_inflicted hurt_myself harm_myself
    cut_myself burn_myself hit_myself punch_myself injure_myself scratch_myself bite_myself
    styro cat_scratches slice_myself cutter`,
  cut: 'cut slice slash slit carve stab gash nick sliced_up',
  injure: `burn scratch claw punch hit bang slap bite pinch scald bruise whip smash choke dig
    brand headbutt slam`,
  harm: 'hurt harm injure damage punish punishment pain',
  blade: `blade razor knife knives scissors sharpener scalpel glass box_cutter boxcutter lighter
    cigarette matches sharp sharps compass safety_pin needle straightener tools`,
  wound:
    'scar wound cuts burns scab marks stitches bandage gauze plasters steri_strips welts bruises',
  skin: 'wrists arm forearm thigh skin hip leg vein artery flesh knuckles ankle',
  conceal: `hide hid hidden cover conceal sleeves secret nobody_knows find_out notice not_tell
    without_anyone bracelets makeup excuse`,
  relapse: 'relapse clean streak started_again at_it_again back_to did_it_again old_habit',
  feelSomething:
    'feel_something feel_anything feel_real see_blood see_the_blood the_sting feel_pain deserve',
  voices: 'voices voice intrusive telling_me tells_me commands',
  unsafe:
    'safe unsafe trust_myself scared_of_myself danger_to_myself stop_myself stopping_me keeping_me',
  helpline: 'hotline helpline crisis samaritans 988 psych_ward sectioned lifeline',
  courage: 'courage guts coward brave_enough balls nerve chickened too_scared',
};
